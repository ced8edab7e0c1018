export interface Speech {
  /** Resolves when `text` has been spoken or stopped. Rejects if the speech engine fails. */
  speak(text: string): Promise<void>;
  stop(): void;
}
