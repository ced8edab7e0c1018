import { formatCount } from "src/domain/formatting";

/** `subject` starts the sentence that the user reads. */
export function getLengthError(
  subject: string,
  text: string,
  maxLength: number,
): string | undefined {
  const excessCount = text.length - maxLength;
  return excessCount > 0
    ? `${subject} is ${formatCount(excessCount, "character")} too long.`
    : undefined;
}
