export interface NotificationPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and resolves with the result. */
  request(): Promise<boolean>;
}
