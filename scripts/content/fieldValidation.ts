import * as v from "valibot";

import { getErrorMessage } from "scripts/getErrorMessage";

/** The fields that every content file has in common. */
export const commonFieldSchemas = {
  id: v.optional(v.never("Remove this field: the id is the file name")),
  withdrawn: v.optional(v.boolean(), false),
};

/** Applies `convert` to a string, and reports an error that it throws as an issue of that field. */
export function createConversionSchema<Output>(
  convert: (input: string) => Output,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return convert(dataset.value);
      } catch (error) {
        addIssue({ message: getErrorMessage(error) });
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- valibot discards this value.
        return NEVER;
      }
    }),
  );
}

function describeIssue({ type, expected, received, message }: v.BaseIssue<unknown>): string {
  if (type.endsWith("object") && received === "undefined") {
    return "Missing required field";
  }
  return type === "strict_object" && expected === "never" ? "Unknown field" : message;
}

export function formatIssues(filePath: string, issues: readonly v.BaseIssue<unknown>[]): string[] {
  return issues.map((issue) =>
    [filePath, v.getDotPath(issue), describeIssue(issue)]
      .filter((part) => part !== null)
      .join(": "),
  );
}
