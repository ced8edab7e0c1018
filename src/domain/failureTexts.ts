export const ACTION_FAILED_MESSAGE = "That didn’t work. Please try again.";

/** For a banner that has a Retry button. */
export const SAVE_FAILED_MESSAGE = "That couldn’t be saved.";

/** For a failure without a Retry button, where the user repeats the action. */
export const REPEAT_SAVE_MESSAGE = `${SAVE_FAILED_MESSAGE} Please try again.`;
