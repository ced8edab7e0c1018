import type { TableName } from "contracts/rows";
import { MAX_IMPORT_MEGABYTES } from "src/domain/dataExport/exportFormat";
import type { ImportProblem } from "src/domain/dataExport/parseExport";

export const TABLE_LABELS: Record<TableName, string> = {
  journalEntries: "Journal entries",
  prayerLogs: "Prayer sessions",
  prayerRequests: "Prayer requests",
  savedThoughts: "Saved thoughts",
  savedVerses: "Saved verses",
  reminders: "Reminders",
  guardedApps: "Guarded apps",
  gateSchedules: "Gate schedules",
  gateEvents: "Gate history",
};

export function describeImportProblem(problem: ImportProblem): string {
  switch (problem.cause) {
    case "tooLarge": {
      return `This file is over ${MAX_IMPORT_MEGABYTES} MB, which is more than Doorpost can import.`;
    }
    case "notText": {
      return "This file isn’t a Doorpost export, or it was saved again in an encoding other than UTF-8. Choose the original export.";
    }
    case "truncated": {
      return "This export is incomplete or damaged. It may have been cut off while it was copied, so try copying it again.";
    }
    case "notAnExport": {
      return "This file isn’t a Doorpost export. Look for a name that starts with “doorpost” and ends in “.json”.";
    }
    case "newerVersion": {
      return "This export comes from a newer version of Doorpost. Update the app, then try again.";
    }
    case "invalidValue": {
      return `This export has a missing or invalid value at ${problem.path}. Correct it, or choose the original export.`;
    }
    case "duplicateId": {
      return `This export repeats an id at ${problem.path}. Correct it, or choose the original export.`;
    }
  }
}
