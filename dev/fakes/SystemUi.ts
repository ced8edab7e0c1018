export interface SystemPrompt {
  title: string;
  message: string;
  confirmTitle: string;
  /** Omitted for a prompt that only informs. */
  cancelTitle?: string;
}

/** The operating system's dialogs. The simulator renders them; tests mock them. */
export interface SystemUi {
  /** Resolves with whether the user confirmed. */
  showPrompt(prompt: SystemPrompt): Promise<boolean>;
  /** Resolves with null on cancel. */
  pickApps(selectedTokens: string[]): Promise<string[] | null>;
}
