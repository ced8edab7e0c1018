import type { Logger } from "src/services/logger/Logger";

export const consoleLogger: Logger = {
  logError: (error) => console.warn(error),
};
