import { gateGuardModule } from "modules/gate-guard";
import { createDeviceGateGuard } from "src/services/gateGuard/deviceGateGuard";

jest.mock("modules/gate-guard", () => {
  const { NativeModule } = require("expo");
  return { gateGuardModule: new NativeModule() };
});

describe("createDeviceGateGuard", () => {
  it.each([
    ["getStatus", []],
    ["requestPermission", ["screenTime"]],
    ["openPermissionSettings", ["overlay"]],
    ["openBatterySettings", []],
    ["listInstalledApps", []],
    ["presentAppPicker", [["token"]]],
    ["applyConfiguration", [{ apps: [] }]],
    ["getPendingRequest", []],
    ["resolveRequest", ["request-id", { outcome: "continued" }]],
    ["readQueuedEvents", []],
    ["acknowledgeEvents", [["request-id"]]],
  ])("delegates %s to the native function of the same name", async (name, parameters) => {
    gateGuardModule[name] = (...received) => Promise.resolve({ name, received });

    const result = await createDeviceGateGuard()[name](...parameters);

    expect(result).toEqual({ name, received: parameters });
  });

  it("calls a request listener for each onRequestChange until it is removed", () => {
    const listener = jest.fn();
    const removeListener = createDeviceGateGuard().addRequestListener(listener);

    gateGuardModule.emit("onRequestChange");
    removeListener();
    gateGuardModule.emit("onRequestChange");

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
