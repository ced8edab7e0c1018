import { type ReactElement, useState } from "react";

import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SegmentedControl } from "src/components/SegmentedControl/SegmentedControl";
import { useAppSelector } from "src/hooks/store";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { selectFeedStatus } from "src/redux/thoughts/thoughtSelectors";
import { LatestThoughts } from "src/screens/FeedScreen/LatestThoughts";
import { OfflineBadge } from "src/screens/FeedScreen/OfflineBadge";
import { SavedItems } from "src/screens/FeedScreen/SavedItems";

const SEGMENTS = [
  { value: "latest", label: "Latest" },
  { value: "saved", label: "Saved" },
] as const;

export function FeedScreen(): ReactElement {
  const [segment, setSegment] = useState<"latest" | "saved">("latest");
  const isOffline = useAppSelector(
    (state) =>
      !selectIsOnline(state) ||
      (segment === "latest" && selectFeedStatus(state) === "refreshFailed"),
  );

  return (
    <Screen
      layout="fill"
      header={
        <>
          <ScreenHeader title="Thoughts" actions={isOffline && <OfflineBadge />} />
          <SegmentedControl
            label="Thoughts"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      {segment === "latest" ? (
        <LatestThoughts />
      ) : (
        <SavedItems onBrowse={() => setSegment("latest")} />
      )}
    </Screen>
  );
}
