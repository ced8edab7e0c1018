export type LoadStatus = "loading" | "loaded" | "failed";

export function combineLoadStatuses(statuses: LoadStatus[]): LoadStatus {
  if (statuses.includes("failed")) {
    return "failed";
  }
  return statuses.includes("loading") ? "loading" : "loaded";
}
