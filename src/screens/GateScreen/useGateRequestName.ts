import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectIsAppActive } from "src/redux/device/deviceSlice";
import { selectGateRequestName } from "src/redux/gate/gatePolicySelectors";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { markRequestsPrayed } from "src/redux/prayer/prayerThunks";

/** Returns the name of the Gate's prayer request, which moves to the end of the queue once shown. */
export function useGateRequestName(gate: OpenGate): string | undefined {
  const dispatch = useAppDispatch();
  const isAppActive = useAppSelector(selectIsAppActive);
  const requestName = useAppSelector((state) => selectGateRequestName(state, gate));
  const shouldMarkPrayed = isAppActive && requestName !== undefined && !gate.isPractice;
  const prayedRequestId = shouldMarkPrayed ? gate.prayerRequestId : null;

  useEffect(() => {
    if (prayedRequestId !== null) {
      void dispatch(markRequestsPrayed([prayedRequestId]));
    }
  }, [dispatch, prayedRequestId]);

  return requestName;
}
