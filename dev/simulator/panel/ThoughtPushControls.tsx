import { httpsCallable } from "firebase/functions";
import { type ReactElement, useState } from "react";
import * as v from "valibot";

import { DOORPOST } from "dev/fakes/fakeAppLifecycle";
import { type FakePush, fakePushSchema } from "dev/functions/devCallableSchemas";
import {
  PanelButton,
  PanelSwitch,
  PanelText,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

export function ThoughtPushControls({ phone }: SectionProps): ReactElement {
  const { appLifecycle, backendClient, functions, logger, pushChannel } = phone;
  const { token, isRegistered, isFailing } = useObservableState(pushChannel.state);
  /** Null if the latest run of the scheduler sent nothing, undefined before the first run. */
  const [push, setPush] = useState<FakePush | null>();

  async function runScheduler(): Promise<void> {
    const { data } = await httpsCallable(functions, "runThoughtReminders")({ token });
    setPush(v.parse(v.array(fakePushSchema), data).at(-1) ?? null);
  }

  function tapPush(thoughtId: string): void {
    appLifecycle.showApp(DOORPOST);
    pushChannel.emitMessage({ thoughtId });
  }

  async function emitPush(): Promise<void> {
    const page = await backendClient.call("listThoughts", {
      cursor: null,
      type: null,
      pageSize: 1,
    });
    const [thought] = [...page.thoughts, ...page.lockedThoughts];
    if (thought) {
      tapPush(thought.id);
    }
  }

  return (
    <>
      <PanelText>Push token: {isRegistered ? "registered" : "none"}</PanelText>
      <PanelButton
        title="Send the next thought reminder"
        onPress={() => void runScheduler().catch((error: unknown) => logger.logError(error))}
      />
      {push === null && (
        <PanelText>Nothing was sent. It needs premium and an enabled thought reminder.</PanelText>
      )}
      {push && (
        <>
          <PanelText>
            Pushed: {push.title}. {push.body}
          </PanelText>
          <PanelButton title="Tap the push" onPress={() => tapPush(push.data.thoughtId)} />
        </>
      )}
      <PanelButton
        title="Emit a thought push and tap it"
        onPress={() => void emitPush().catch((error: unknown) => logger.logError(error))}
      />
      <PanelSwitch
        label="Push registration fails"
        isOn={isFailing}
        onChange={(isOn) => pushChannel.state.set({ isFailing: isOn })}
      />
    </>
  );
}
