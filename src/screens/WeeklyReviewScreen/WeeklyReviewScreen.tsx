import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { hasActivity } from "src/domain/gate/weeklyReview";
import type { RootScreenProps } from "src/navigation/routes";
import { GateChart } from "src/screens/WeeklyReviewScreen/GateChart";
import { PeakHoursCard } from "src/screens/WeeklyReviewScreen/PeakHoursCard";
import { useWeeklyReview } from "src/screens/WeeklyReviewScreen/useWeeklyReview";
import { WeekComparison } from "src/screens/WeeklyReviewScreen/WeekComparison";

function ReviewContent({ onPray }: { onPray: () => void }): ReactElement {
  const { review, hasFailed, retryLoad } = useWeeklyReview();

  if (!review) {
    return hasFailed ? (
      <RetryState
        title="Your week couldn’t be read"
        message="Nothing has been lost."
        onRetry={retryLoad}
      />
    ) : (
      <LoadingState message="Gathering your week…" />
    );
  }

  const { thisWeek, lastWeek, peakGateHours } = review;
  if (!hasActivity(thisWeek) && !hasActivity(lastWeek)) {
    return (
      <EmptyState
        icon="leaf"
        title="A quiet week so far"
        message="Your gates and prayers will gather here."
        action={{ title: "Take a moment to pray", onPress: onPray }}
      />
    );
  }
  return (
    <>
      <GateChart week={thisWeek} />
      <WeekComparison thisWeek={thisWeek} lastWeek={lastWeek} />
      {peakGateHours && <PeakHoursCard peakGateHours={peakGateHours} />}
    </>
  );
}

export function WeeklyReviewScreen({ navigation }: RootScreenProps<"WeeklyReview">): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Your week" onBack={() => navigation.goBack()} />}>
      <ReviewContent onPray={() => navigation.popTo("Tabs", { screen: "Prayer" })} />
    </Screen>
  );
}
