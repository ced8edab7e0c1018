import { randomUUID } from "node:crypto";

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}
