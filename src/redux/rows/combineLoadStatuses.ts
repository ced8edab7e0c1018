import type { LoadStatus } from "src/redux/rows/rowSlices";

export function combineLoadStatuses(statuses: LoadStatus[]): LoadStatus {
  if (statuses.includes("failed")) {
    return "failed";
  }
  return statuses.includes("loading") ? "loading" : "loaded";
}
