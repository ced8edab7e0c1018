import { getLocalDate, MINUTE_MS } from "contracts/timeZones";
import { DOORPOST, type FakeAppLifecycle, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import type { FakeClock } from "dev/fakes/fakeClock";
import type { CreateState, ObservableState } from "dev/fakes/observableState";
import { getDayIndex } from "src/domain/localTime";
import type {
  GateConfiguration,
  GatePermission,
  GatePermissionStatus,
  GateRequest,
  QueuedGateEvent,
  ShieldedApp,
  ShieldText,
} from "src/services/gateGuard/GateGuard";
import type { Identifiers } from "src/services/identifiers/Identifiers";
import type { Unsubscribe } from "src/services/Unsubscribe";

export type SimulatedPlatform = "android" | "ios";

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export const PLATFORM_PERMISSIONS: Record<SimulatedPlatform, GatePermission[]> = {
  android: ["usageAccess", "overlay"],
  ios: ["screenTime"],
};

interface FakeGateState {
  platform: SimulatedPlatform;
  permissions: Record<GatePermission, GatePermissionStatus["state"]>;
  isStopped: boolean;
  lastInterruptedAt: number | null;
  hasInvalidTokens: boolean;
  configuration: GateConfiguration | null;
  unlockExpiryByAppId: Record<string, number>;
  pendingRequest: GateRequest | null;
  queuedEvents: QueuedGateEvent[];
}

export interface FakeGateDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  createState: CreateState;
  identifiers: Identifiers;
}

/** Simulates the native enforcement, which runs independently of the JavaScript runtime. */
export interface FakeGateEnforcement {
  state: ObservableState<FakeGateState>;
  hasPermissions: () => boolean;
  /** The foreground app, if it is shielded. */
  getShieldedApp: () => ShieldedApp | undefined;
  getShieldText: () => ShieldText | undefined;
  pressShieldPutDown: () => void;
  pressShieldOpenGate: () => void;
}

export function createFakeGateEnforcement(dependencies: FakeGateDependencies): FakeGateEnforcement {
  const { appLifecycle, clock, createState, identifiers } = dependencies;
  const state = createState<FakeGateState>("gate", {
    platform: "android",
    permissions: {
      screenTime: "undetermined",
      usageAccess: "undetermined",
      overlay: "undetermined",
    },
    isStopped: false,
    lastInterruptedAt: null,
    hasInvalidTokens: false,
    configuration: null,
    unlockExpiryByAppId: {},
    pendingRequest: null,
    queuedEvents: [],
  });
  let hiddenAt: number | null = null;
  let removeTickListener: Unsubscribe | undefined;

  function hasPermissions(): boolean {
    const { platform, permissions } = state.get();
    return PLATFORM_PERMISSIONS[platform].every((name) => permissions[name] === "granted");
  }

  function getShieldedApp(): ShieldedApp | undefined {
    const { configuration, isStopped, unlockExpiryByAppId } = state.get();
    const { foregroundApp } = appLifecycle.state.get();
    const app = configuration?.apps.find(({ platformToken }) => platformToken === foregroundApp);
    const isUnlocked = app && clock.now() < (unlockExpiryByAppId[app.guardedAppId] ?? 0);
    return hasPermissions() && !isStopped && !isUnlocked ? app : undefined;
  }

  function getShieldText(): ShieldText | undefined {
    const dayIndex = getDayIndex(getLocalDate(clock.now(), clock.getTimeZone()));
    return state.get().configuration?.shieldTexts[dayIndex - 1];
  }

  function closePendingRequest(outcome: "dismissed" | "put_down"): void {
    const { pendingRequest, queuedEvents } = state.get();
    const verseId = getShieldText()?.verseId;
    if (pendingRequest && verseId) {
      const event = { ...pendingRequest, outcome, verseId, waitedSeconds: 0 };
      state.set({ pendingRequest: null, queuedEvents: [...queuedEvents, event] });
    }
  }

  function openRequest(): void {
    hiddenAt = null;
    const guardedAppId = getShieldedApp()?.guardedAppId;
    if (guardedAppId && guardedAppId !== state.get().pendingRequest?.guardedAppId) {
      closePendingRequest("dismissed");
      const requestId = identifiers.createUuid();
      state.set({ pendingRequest: { requestId, guardedAppId, requestedAt: clock.now() } });
    }
  }

  function openGate(): void {
    openRequest();
    appLifecycle.showApp(DOORPOST);
  }

  function enforceShield(): void {
    if (hiddenAt !== null && clock.now() - hiddenAt >= REQUEST_TIMEOUT_MS) {
      closePendingRequest("dismissed");
    }
    hiddenAt = appLifecycle.getState() === "background" ? (hiddenAt ?? clock.now()) : null;
    // Android launches the Gate immediately; iOS shows the shield until a button is pressed.
    if (state.get().platform === "android" && getShieldedApp()) {
      openGate();
    }
  }

  appLifecycle.state.subscribe(enforceShield);
  // Only a background state can time out. A permanent timer would keep a Node process alive.
  appLifecycle.addStateListener((lifecycleState) => {
    removeTickListener?.();
    removeTickListener =
      lifecycleState === "background" ? clock.addTickListener(enforceShield) : undefined;
  });

  return {
    state,
    hasPermissions,
    getShieldedApp,
    getShieldText,
    pressShieldOpenGate: openGate,
    pressShieldPutDown() {
      openRequest();
      closePendingRequest("put_down");
      appLifecycle.showApp(LAUNCHER);
    },
  };
}
