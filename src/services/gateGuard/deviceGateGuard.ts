import { gateGuardModule } from "modules/gate-guard";
import type { GateGuard } from "src/services/gateGuard/GateGuard";

export function createDeviceGateGuard(): GateGuard {
  return {
    getStatus: () => gateGuardModule.getStatus(),
    requestPermission: (permission) => gateGuardModule.requestPermission(permission),
    openPermissionSettings: (permission) => gateGuardModule.openPermissionSettings(permission),
    openBatterySettings: () => gateGuardModule.openBatterySettings(),
    listInstalledApps: () => gateGuardModule.listInstalledApps(),
    presentAppPicker: (selectedTokens) => gateGuardModule.presentAppPicker(selectedTokens),
    applyConfiguration: (configuration) => gateGuardModule.applyConfiguration(configuration),
    getPendingRequest: () => gateGuardModule.getPendingRequest(),
    addRequestListener(listener) {
      const subscription = gateGuardModule.addListener("onRequestChange", listener);
      return () => subscription.remove();
    },
    resolveRequest: (requestId, resolution) =>
      gateGuardModule.resolveRequest(requestId, resolution),
    readQueuedEvents: () => gateGuardModule.readQueuedEvents(),
    acknowledgeEvents: (requestIds) => gateGuardModule.acknowledgeEvents(requestIds),
  };
}
