import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { launchApp } from "src/redux/launch/launchApp";

export function LaunchErrorScreen({ status }: { status: "failed" | "newerFormat" }): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(launchApp()));

  return (
    <Screen>
      {status === "newerFormat" ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Doorpost to continue"
          message="Your journal was saved by a newer version. It is untouched, and will open once you update."
        />
      ) : (
        <RetryState
          title="Doorpost couldn’t open your data"
          message="Nothing has been changed. Try again, and if your phone is low on storage, free some space first."
          onRetry={retry.run}
        />
      )}
    </Screen>
  );
}
