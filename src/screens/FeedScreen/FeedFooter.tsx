import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { Banner } from "src/components/Banner/Banner";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { loadNextPage } from "src/redux/thoughts/feedThunks";
import { selectFeedStatus, selectHasNextPage } from "src/redux/thoughts/thoughtSelectors";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { size } from "src/style/layout";

function EndOfList({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.end}>
      <ArchLandscape timeOfDay="dusk" width={size.row} />
      <AppText variant="sectionTitle" align="center" style={styles.endTitle}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

export function FeedFooter(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectFeedStatus);
  const hasNextPage = useAppSelector(selectHasNextPage);
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline || status === "refreshFailed") {
    return (
      <EndOfList title="That’s all on this phone" message="More will load when you’re connected." />
    );
  }
  if (status === "pageFailed") {
    return (
      <Banner
        tone="error"
        message="More thoughts couldn’t be loaded."
        action={{ title: "Retry", onPress: () => void dispatch(loadNextPage()) }}
      />
    );
  }
  return status === "idle" && !hasNextPage ? (
    <EndOfList title="That’s everything for now" message="Take one with you into your day." />
  ) : (
    <LoadingState message="Loading more…" />
  );
}
