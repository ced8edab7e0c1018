import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppSelector } from "src/hooks/store";
import { selectThoughtAvailability, selectThoughtTitle } from "src/redux/thoughts/thoughtSelectors";
import { useThoughtRequest } from "src/screens/ThoughtDetailScreen/useThoughtRequest";

interface Props {
  thoughtId: string;
}

function RemoteThought({ thoughtId }: Props): ReactElement {
  const { hasFailed, retryRequest } = useThoughtRequest(thoughtId);
  return hasFailed ? (
    <RetryState
      icon="cloud-offline-outline"
      title="This thought couldn’t be loaded"
      message="Check your connection and try again."
      onRetry={retryRequest}
    />
  ) : (
    <LoadingState message="Opening the thought…" />
  );
}

/** Shown while the device holds no body that the user may read. */
export function UnavailableThought({ thoughtId }: Props): ReactElement {
  const navigation = useNavigation();
  const availability = useAppSelector((state) => selectThoughtAvailability(state, thoughtId));
  const title = useAppSelector((state) => selectThoughtTitle(state, thoughtId));

  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      {availability === "remote" && <RemoteThought thoughtId={thoughtId} />}
      {availability === "locked" && (
        <EmptyState
          icon="lock-closed-outline"
          title="This thought is in the full library"
          message="Premium opens every thought, including the ones you saved."
          action={{ title: "See Premium", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      {availability === "notFound" && (
        <EmptyState
          icon="book-outline"
          title="This thought is no longer in the library"
          action={{
            title: "Browse thoughts",
            onPress: () => navigation.navigate("Tabs", { screen: "Feed" }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
