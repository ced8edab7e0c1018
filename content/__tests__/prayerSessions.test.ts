import path from "node:path";

import { PRAYER_FOCUSES, PRAYER_MINUTES } from "contracts/content";
import { readPrayerSessions } from "scripts/content/prayerSessions";

const sessions = readPrayerSessions(path.join(__dirname, "../prayerSessions"));
const steps = sessions.flatMap((session) => session.steps);

describe("the bundled prayer sessions", () => {
  it("include one free session for each focus and length", () => {
    const expectedSessions = PRAYER_FOCUSES.flatMap((focus) =>
      PRAYER_MINUTES.map((minutes) =>
        expect.objectContaining({ id: `${focus}-${minutes}`, focus, minutes, premium: false }),
      ),
    );

    expect(sessions).toHaveLength(16);
    expect(sessions).toEqual(expect.arrayContaining(expectedSessions));
  });

  it("repeat no step text", () => {
    expect(new Set(steps.map(({ text }) => text)).size).toBe(steps.length);
  });

  it("have step texts of at most 140 characters", () => {
    expect(steps.filter(({ text }) => text.length > 140)).toEqual([]);
  });

  it("have passages of at most 210 characters", () => {
    const passages = steps.flatMap(({ scripture }) => Object.values(scripture?.text ?? {}));

    expect(passages.filter((passage) => passage.length > 210)).toEqual([]);
  });

  it("each include Scripture", () => {
    expect(sessions.filter((session) => !session.steps.some((step) => step.scripture))).toEqual([]);
  });

  it.each(PRAYER_MINUTES)("name prayer requests in the %i-minute intercession", (minutes) => {
    const session = sessions.find(({ id }) => id === `intercession-${minutes}`);

    expect(session.steps.some(({ requestCount }) => requestCount > 0)).toBe(true);
  });
});
