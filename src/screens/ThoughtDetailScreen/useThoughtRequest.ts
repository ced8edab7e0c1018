import { useEffect, useReducer, useState } from "react";

import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { selectAccessKey } from "src/redux/thoughts/thoughtSelectors";
import { fetchThought } from "src/redux/thoughts/thoughtThunks";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";

interface ThoughtRequest {
  /** Whether the latest request has settled. A success unmounts the caller. */
  hasFailed: boolean;
  retryRequest: () => void;
}

/** Fetches the thought, and again after the connection, uid or entitlement changes. */
export function useThoughtRequest(thoughtId: string): ThoughtRequest {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const accessKey = useAppSelector(selectAccessKey);
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, retryRequest] = useReducer((count: number) => count + 1, 0);
  const [settledRequestKey, setSettledRequestKey] = useState<string>();
  const requestKey = JSON.stringify([accessKey, isOnline, retryCount]);

  useEffect(() => {
    let isCurrent = true;
    if (accessKey !== null) {
      void dispatch(fetchThought(thoughtId))
        .catch((error: unknown) => logUnexpectedError(logger, error))
        .then(() => {
          if (isCurrent) {
            setSettledRequestKey(requestKey);
          }
        });
    }
    return () => {
      isCurrent = false;
    };
  }, [accessKey, dispatch, logger, requestKey, thoughtId]);

  return { hasFailed: settledRequestKey === requestKey, retryRequest };
}
