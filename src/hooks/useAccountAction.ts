import { useState } from "react";

import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { type AccountErrorCode, getAccountErrorCode } from "src/redux/account/accountErrors";
import type { AppThunk } from "src/redux/storeTypes";

export interface AccountAction<Name extends string> {
  /** Dispatches `thunk`, unless another one is running. `name` identifies the control. */
  run: (name: Name, thunk: AppThunk) => void;
  runningName: Name | null;
  /** Why the latest thunk rejected. */
  errorCode: AccountErrorCode | null;
  clearError: () => void;
  /** Runs the latest thunk again. */
  retry: () => void;
}

/** Runs the account operations of one screen, one at a time. */
export function useAccountAction<Name extends string>(): AccountAction<Name> {
  const dispatch = useAppDispatch();
  const [latestRun, setLatestRun] = useState<{ name: Name; thunk: AppThunk } | null>(null);
  const [errorCode, setErrorCode] = useState<AccountErrorCode | null>(null);

  const { run, isRunning } = useAsyncAction(async (name: Name, thunk: AppThunk) => {
    setLatestRun({ name, thunk });
    setErrorCode(null);
    try {
      await dispatch(thunk);
    } catch (error) {
      setErrorCode(getAccountErrorCode(error));
      throw error;
    }
  });

  return {
    run,
    runningName: isRunning && latestRun ? latestRun.name : null,
    errorCode,
    clearError: () => setErrorCode(null),
    retry() {
      if (latestRun) {
        run(latestRun.name, latestRun.thunk);
      }
    },
  };
}
