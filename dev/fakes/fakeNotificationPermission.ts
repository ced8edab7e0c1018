import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { SystemUi } from "dev/fakes/SystemUi";
import type { NotificationPermission } from "src/services/notificationPermission/NotificationPermission";

interface PermissionState {
  permission: "granted" | "denied" | "undetermined";
}

export interface FakeNotificationPermission extends NotificationPermission {
  state: ObservableState<PermissionState>;
}

export function createFakeNotificationPermission(
  createState: CreateState,
  systemUi: SystemUi,
): FakeNotificationPermission {
  const state = createState<PermissionState>("notifications", { permission: "undetermined" });
  const isGranted = (): Promise<boolean> => Promise.resolve(state.get().permission === "granted");

  return {
    state,
    isGranted,
    async request() {
      if (state.get().permission === "undetermined") {
        const isAllowed = await systemUi.showPrompt({
          title: "Notifications",
          message: "Allow Doorpost to send you notifications?",
          confirmTitle: "Allow",
          cancelTitle: "Don’t allow",
        });
        state.set({ permission: isAllowed ? "granted" : "denied" });
      }
      return isGranted();
    },
  };
}
