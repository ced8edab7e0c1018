import type { GuardedApp } from "contracts/rows";
import type { GateTiming } from "src/domain/gate/gateTiming";
import { getNativeAppId } from "src/domain/gate/unlockWindows";
import { buildGateConfiguration } from "src/domain/guard/gateConfiguration";
import type { GuardedAppDraft } from "src/domain/guard/guardedAppDrafts";
import {
  guardConfigured,
  guardFailed,
  guardStatusRead,
  selectEnabledApps,
  selectOwnApps,
} from "src/redux/guard/guardSlice";
import { selectInstallationId } from "src/redux/launch/launchSlice";
import { deleteRows, type RowInput, saveRows } from "src/redux/rows/writeRows";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import type { AppThunk } from "src/redux/storeTypes";
import { selectUnlockWindows } from "src/redux/unlockWindows/unlockWindowsSlice";
import type { GatePermission } from "src/services/gateGuard/GateGuard";

/** Sends the current apps and texts to the native guard. A failure shows in the guard state. */
export function configureGuard(): AppThunk {
  return async (dispatch, getState, { gateGuard, logger }) => {
    const state = getState();
    const apps = selectEnabledApps(state).map(({ id, platformToken }) => ({
      guardedAppId: getNativeAppId(id, selectUnlockWindows(state)),
      platformToken,
    }));
    try {
      await gateGuard
        .applyConfiguration(buildGateConfiguration(apps, selectTranslation(state)))
        .finally(async () => dispatch(guardStatusRead(await gateGuard.getStatus())));
      dispatch(guardConfigured());
    } catch (error) {
      logger.logError(error);
      dispatch(guardFailed());
    }
  };
}

export function requestGatePermission(permission: GatePermission): AppThunk {
  return async (dispatch, _getState, { gateGuard }) => {
    dispatch(guardStatusRead(await gateGuard.requestPermission(permission)));
    await dispatch(configureGuard());
  };
}

function isUnchanged(savedApp: GuardedApp, input: RowInput<"guardedApps">): boolean {
  return (
    savedApp.id === input.id &&
    savedApp.enabled === input.enabled &&
    savedApp.waitSeconds === input.waitSeconds &&
    savedApp.unlockWindowMin === input.unlockWindowMin
  );
}

/** Makes this installation's rows match `drafts`. Repeating it after a failure duplicates no row. */
export function saveGuardedApps(
  drafts: GuardedAppDraft[],
  defaultGateTiming: GateTiming,
): AppThunk {
  return async (dispatch, getState, { clock, identifiers }) => {
    const savedApps = selectOwnApps(getState());
    const now = clock.now();
    const inputs = drafts.map(({ timing, ...app }, index) => {
      const savedApp = savedApps.find(({ platformToken }) => platformToken === app.platformToken);
      return {
        ...app,
        ...(timing ?? defaultGateTiming),
        id: savedApp?.id ?? identifiers.createUuid(),
        installationId: selectInstallationId(getState()),
        // The offset preserves the order of apps that are added together.
        createdAt: savedApp?.createdAt ?? now + index,
      };
    });
    const removedIds = savedApps
      .map(({ id }) => id)
      .filter((savedId) => !inputs.some(({ id }) => id === savedId));
    const changedInputs = inputs.filter(
      (input) => !savedApps.some((app) => isUnchanged(app, input)),
    );

    await dispatch(updateSettings({ defaultGateTiming }));
    // Delete first, so that the number of shielded apps never exceeds the iOS limit in between.
    await dispatch(deleteRows("guardedApps", removedIds));
    for (const input of changedInputs) {
      // One write per row: after a partly failed batch, the state would lack rows that storage has.
      await dispatch(saveRows("guardedApps", [input]));
    }
    // Choosing the same apps again changes no row, but clears the status's `hasInvalidTokens`.
    await dispatch(configureGuard());
  };
}
