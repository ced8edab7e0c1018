import type { ReactElement } from "react";

import { getLocalDate } from "contracts/timeZones";
import { DOORPOST } from "dev/fakes/fakeAppLifecycle";
import { formatLocalTime } from "dev/simulator/formatLocalTime";
import {
  PanelButton,
  PanelSection,
  PanelText,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { ThoughtPushControls } from "dev/simulator/panel/ThoughtPushControls";
import { useObservableState } from "dev/simulator/useObservableState";
import { formatCount, formatDate } from "src/domain/formatting";
import type { PlannedNotification } from "src/domain/reminders/reminderPlan";

const LISTED_NOTIFICATION_COUNT = 5;

function describeNotification(
  { type, fireAt, repeat }: PlannedNotification,
  timeZone: string,
): string {
  const date = formatDate(getLocalDate(fireAt, timeZone), "ddd MMM D");
  const time = formatLocalTime(fireAt, timeZone);
  return `${date} ${time} · ${type} · ${repeat === "none" ? "once" : repeat}`;
}

export function NotificationsSection({ phone }: SectionProps): ReactElement {
  const { appLifecycle, clock, reminderScheduler } = phone;
  const { pending, displayed } = useObservableState(reminderScheduler.state);
  const { timeZone } = useObservableState(clock.state);

  function deliverNext(): void {
    const nextFireAt = pending[0]?.fireAt ?? 0;
    clock.skipTime(Math.max(0, nextFireAt - clock.now()));
    void reminderScheduler.deliverNext();
  }

  function tapDisplayed(): void {
    appLifecycle.showApp(DOORPOST);
    reminderScheduler.tapDisplayed();
  }

  function tapAtColdStart(): void {
    reminderScheduler.state.set({ tapsAtLaunch: true });
    location.reload();
  }

  return (
    <PanelSection title="Notifications">
      <PanelText>{formatCount(pending.length, "notification")} scheduled</PanelText>
      {pending.slice(0, LISTED_NOTIFICATION_COUNT).map((notification) => (
        <PanelText key={notification.id}>{describeNotification(notification, timeZone)}</PanelText>
      ))}
      {pending.length > 0 && (
        <PanelButton title="Skip to the next and deliver it" onPress={deliverNext} />
      )}
      {displayed && (
        <>
          <PanelText>
            Delivered: {displayed.title}. {displayed.body}
          </PanelText>
          <PanelButton title="Tap it" onPress={tapDisplayed} />
          <PanelButton title="Tap it from a cold start" onPress={tapAtColdStart} />
        </>
      )}
      <ThoughtPushControls phone={phone} />
    </PanelSection>
  );
}
