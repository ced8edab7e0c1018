export interface SystemPrompt {
  title: string;
  message: string;
  confirmTitle: string;
  /** Omitted for a prompt that only informs. */
  cancelTitle?: string;
}

/** What the operating system shows on an app's behalf. The simulator draws it; tests mock it. */
export interface SystemUi {
  /** Resolves with whether the user confirmed. */
  showPrompt(prompt: SystemPrompt): Promise<boolean>;
  /** Resolves with null on cancel. */
  pickApps(selectedTokens: string[]): Promise<string[] | null>;
}
