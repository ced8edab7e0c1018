import type { PushPlatform } from "contracts/push";
import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { PlannedNotification } from "src/domain/reminders/reminderPlan";
import type { LocalReminderType } from "src/domain/reminders/reminderRules";
import type { Clock } from "src/services/clock/Clock";
import { createBufferedEvent } from "src/services/concurrency/bufferedEvent";
import type { ReminderScheduler } from "src/services/reminderScheduler/ReminderScheduler";

interface SchedulerState {
  /** Ordered by `fireAt`. */
  pending: PlannedNotification[];
  /** The delivered notification that has not been tapped. */
  displayed: PlannedNotification | null;
  /** Whether the next page load starts the app with a tap on `displayed`. */
  tapsAtLaunch: boolean;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  state: ObservableState<SchedulerState>;
  /** Displays the first pending notification and runs the delivery handler. */
  deliverNext(): Promise<void>;
  tapDisplayed(): void;
}

export function createFakeReminderScheduler(
  createState: CreateState,
  clock: Clock,
  getPlatform: () => PushPlatform,
): FakeReminderScheduler {
  const state = createState<SchedulerState>("reminders", {
    pending: [],
    displayed: null,
    tapsAtLaunch: false,
  });
  const tapEvent = createBufferedEvent<LocalReminderType>();
  let deliveryHandler: (() => Promise<void>) | undefined;

  function tapDisplayed(): void {
    const { displayed } = state.get();
    state.set({ displayed: null, tapsAtLaunch: false });
    if (displayed) {
      tapEvent.emit(displayed.type);
    }
  }

  if (state.get().tapsAtLaunch) {
    tapDisplayed();
  }

  return {
    state,
    tapDisplayed,
    async deliverNext() {
      const { pending } = state.get();
      const [displayed, ...remaining] = pending;
      if (displayed) {
        state.set({ displayed, pending: displayed.repeat === "none" ? remaining : pending });
        await deliveryHandler?.();
      }
    },
    getTriggerKind: () => (getPlatform() === "ios" ? "calendar" : "alarm"),
    applyPlan(notifications) {
      const pendingIds = new Set(state.get().pending.map(({ id }) => id));
      const pending = notifications
        .filter(({ id, fireAt }) => fireAt > clock.now() || pendingIds.has(id))
        .sort((first, second) => first.fireAt - second.fireAt);
      state.set({ pending });
      return Promise.resolve();
    },
    setDeliveryHandler(handler) {
      deliveryHandler = handler;
    },
    addTapListener: tapEvent.subscribe,
  };
}
