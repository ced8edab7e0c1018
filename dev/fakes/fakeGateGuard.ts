import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import {
  createFakeGateEnforcement,
  type FakeGateDependencies,
  type FakeGateEnforcement,
  PLATFORM_PERMISSIONS,
} from "dev/fakes/fakeGateEnforcement";
import { subscribeToValue } from "dev/fakes/observableState";
import { SAMPLE_APPS } from "dev/fakes/sampleApps";
import type { SystemUi } from "dev/fakes/SystemUi";
import type {
  GateGuard,
  GateNavigation,
  GatePermission,
  GateResolution,
  GateStatus,
} from "src/services/gateGuard/GateGuard";

export const PERMISSION_NAMES: Record<GatePermission, string> = {
  screenTime: "Screen Time",
  usageAccess: "Usage access",
  overlay: "Display over other apps",
};

export type FakeGateGuard = GateGuard & FakeGateEnforcement;

export function createFakeGateGuard(
  dependencies: FakeGateDependencies,
  systemUi: SystemUi,
): FakeGateGuard {
  const { appLifecycle, clock } = dependencies;
  const enforcement = createFakeGateEnforcement(dependencies);
  const { state } = enforcement;

  function getStatus(): GateStatus {
    const { platform, permissions, configuration, isStopped, lastInterruptedAt, hasInvalidTokens } =
      state.get();
    const shouldEnforce = enforcement.hasPermissions() && Boolean(configuration?.apps.length);
    const serviceState = isStopped ? "stopped" : "active";
    return {
      selectionMode: platform === "ios" ? "systemPicker" : "installedApps",
      permissions: PLATFORM_PERMISSIONS[platform].map((permission) => ({
        permission,
        state: permissions[permission],
      })),
      enforcement: shouldEnforce ? serviceState : "idle",
      lastInterruptedAt,
      hasInvalidTokens,
    };
  }

  async function promptForPermission(permission: GatePermission): Promise<void> {
    const isGranted = await systemUi.showPrompt({
      title: PERMISSION_NAMES[permission],
      message: "Allow this for Doorpost?",
      confirmTitle: "Allow",
      cancelTitle: "Don’t allow",
    });
    state.set({
      permissions: { ...state.get().permissions, [permission]: isGranted ? "granted" : "denied" },
    });
  }

  async function runInSystemSettings(action: () => Promise<unknown>): Promise<void> {
    appLifecycle.showApp(LAUNCHER);
    await action();
    appLifecycle.showApp(DOORPOST);
  }

  function resolveRequest(requestId: string, resolution: GateResolution): GateNavigation {
    const { pendingRequest, platform, configuration, queuedEvents, unlockExpiryByAppId } =
      state.get();
    if (pendingRequest?.requestId !== requestId) {
      return "doorpost";
    }
    const { guardedAppId } = pendingRequest;
    const { destination, unlockSeconds, ...eventFields } = resolution;
    state.set({
      pendingRequest: null,
      queuedEvents: [...queuedEvents, { ...pendingRequest, ...eventFields }],
      unlockExpiryByAppId: {
        ...unlockExpiryByAppId,
        [guardedAppId]: clock.now() + unlockSeconds * 1000,
      },
    });
    if (platform === "ios" || destination === "doorpost") {
      return "doorpost";
    }
    const app = configuration?.apps.find((candidate) => candidate.guardedAppId === guardedAppId);
    appLifecycle.showApp(destination === "guardedApp" && app ? app.platformToken : LAUNCHER);
    return destination;
  }

  return {
    ...enforcement,
    getStatus: () => Promise.resolve(getStatus()),
    async requestPermission(permission) {
      await promptForPermission(permission);
      return getStatus();
    },
    openPermissionSettings: (permission) =>
      runInSystemSettings(() => promptForPermission(permission)),
    openBatterySettings() {
      state.set({ lastInterruptedAt: null });
      return runInSystemSettings(() =>
        systemUi.showPrompt({
          title: "Battery",
          message: "Doorpost: unrestricted",
          confirmTitle: "Back to Doorpost",
        }),
      );
    },
    listInstalledApps: () => Promise.resolve(SAMPLE_APPS),
    async presentAppPicker(selectedTokens) {
      const tokens = await systemUi.pickApps(selectedTokens);
      if (tokens) {
        state.set({ hasInvalidTokens: false });
      }
      return tokens;
    },
    applyConfiguration(configuration) {
      state.set({ configuration });
      return Promise.resolve();
    },
    getPendingRequest: () => Promise.resolve(state.get().pendingRequest),
    addRequestListener: (listener) =>
      subscribeToValue(state, () => state.get().pendingRequest, listener),
    resolveRequest: (requestId, resolution) =>
      Promise.resolve(resolveRequest(requestId, resolution)),
    readQueuedEvents: () => Promise.resolve(state.get().queuedEvents),
    acknowledgeEvents(requestIds) {
      const { queuedEvents } = state.get();
      state.set({
        queuedEvents: queuedEvents.filter(({ requestId }) => !requestIds.includes(requestId)),
      });
      return Promise.resolve();
    },
  };
}
