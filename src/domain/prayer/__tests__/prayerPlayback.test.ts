import fc from "fast-check";

import { INITIAL_PLAYBACK, reducePlayback } from "src/domain/prayer/prayerPlayback";
import { BUNDLED_SESSIONS } from "src/domain/prayer/prayerSessions";

it.each(BUNDLED_SESSIONS)("finishes $id after exactly its length", ({ steps, minutes }) => {
  let playback = INITIAL_PLAYBACK;
  let tickCount = 0;
  while (playback.status === "inProgress") {
    playback = reducePlayback(steps, playback, { type: "secondElapsed" });
    tickCount += 1;
  }

  expect(tickCount).toBe(minutes * 60);
});

it("counts exactly the ticks that occur while the session is in progress", () => {
  const steps = [5, 7, 5].map((seconds) => ({ text: "Be still.", seconds }));
  const actionType = fc.oneof(
    { arbitrary: fc.constant("secondElapsed"), weight: 20 },
    { arbitrary: fc.constantFrom("stepSkipped", "sessionEnded"), weight: 1 },
  );

  fc.assert(
    fc.property(fc.array(actionType, { maxLength: 40, size: "max" }), (types) => {
      let playback = INITIAL_PLAYBACK;
      let expectedSeconds = 0;
      for (const type of types) {
        expectedSeconds += Number(playback.status === "inProgress" && type === "secondElapsed");
        playback = reducePlayback(steps, playback, { type });
      }
      expect(playback.completedSeconds).toBe(expectedSeconds);
    }),
    { seed: 1 },
  );
});
