import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { SystemUi } from "dev/fakes/SystemUi";
import type { OwnerPrivacy } from "src/services/ownerPrivacy/OwnerPrivacy";

export interface FakeOwnerPrivacy extends OwnerPrivacy {
  state: ObservableState<{ hasPasscode: boolean; isHiddenInAppSwitcher: boolean }>;
}

export function createFakeOwnerPrivacy(
  createState: CreateState,
  systemUi: SystemUi,
): FakeOwnerPrivacy {
  const state = createState("ownerPrivacy", { hasPasscode: true, isHiddenInAppSwitcher: false });

  return {
    state,
    async authenticateOwner(reason) {
      if (!state.get().hasPasscode) {
        return "unavailable";
      }
      const isOwner = await systemUi.showPrompt({
        title: "Face ID or fingerprint",
        message: reason,
        confirmTitle: "Recognize me",
        cancelTitle: "Cancel",
      });
      return isOwner ? "succeeded" : "failed";
    },
    hideInAppSwitcher() {
      state.set({ isHiddenInAppSwitcher: true });
      return Promise.resolve();
    },
    showInAppSwitcher() {
      state.set({ isHiddenInAppSwitcher: false });
      return Promise.resolve();
    },
  };
}
