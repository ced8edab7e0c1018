import * as v from "valibot";

/** Names the field and the violated rule. Omits `issue.message`, which quotes the received value. */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.expected === "never") {
    return "Unknown field";
  }
  return `Invalid ${v.getDotPath(issue) ?? "value"}: expected ${issue.expected ?? issue.type}`;
}
