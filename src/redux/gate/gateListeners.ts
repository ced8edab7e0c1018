import { isAnyOf } from "@reduxjs/toolkit";

import { isForegroundAction } from "src/redux/device/deviceSlice";
import { gateClosed, gatePhaseChanged, nativeGateChanged } from "src/redux/gate/gateSlice";
import { importGateEvents } from "src/redux/gate/importGateEvents";
import { refreshPendingRequest } from "src/redux/gate/openGate";
import { firstFrameRendered, selectIsLaunched } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

const requiresNativeRefresh = isAnyOf(firstFrameRendered, nativeGateChanged);
const isGateChoiceAction = isAnyOf(gatePhaseChanged, gateClosed);

export function startGateListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { gateGuard }) => [
    gateGuard.addRequestListener(() => dispatch(nativeGateChanged())),
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          selectIsLaunched(state) && (isForegroundAction(action) || requiresNativeRefresh(action)),
        async effect() {
          // The request comes first: reading it can expire it into the queue.
          await dispatch(refreshPendingRequest());
          await dispatch(importGateEvents());
        },
      }),
    ),
    dispatch(
      addAppListener({
        predicate: (action, state) => selectIsLaunched(state) && isGateChoiceAction(action),
        effect: () => dispatch(importGateEvents()),
      }),
    ),
  ];
}
