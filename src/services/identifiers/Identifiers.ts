export interface Identifiers {
  createUuid(): string;
  /** Stays the same across launches, and differs on a phone that was restored from a backup. */
  getInstallationId(): Promise<string>;
}
