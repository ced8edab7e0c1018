import * as ExpoSpeech from "expo-speech";

import { deviceSpeech } from "src/services/speech/deviceSpeech";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: async () => [],
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(),
}));

it("drops a text that is stopped before the engine has started", async () => {
  const stoppedSpeech = deviceSpeech.speak("First step");
  deviceSpeech.stop();

  await Promise.all([stoppedSpeech, deviceSpeech.speak("Second step")]);

  expect(jest.mocked(ExpoSpeech.speak).mock.calls.map(([text]) => text)).toEqual(["Second step"]);
});
