import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { RetryBanner } from "src/components/RetryBanner/RetryBanner";
import { Touchable } from "src/components/Touchable/Touchable";
import { VerseCard } from "src/components/VerseCard/VerseCard";
import { SAVE_FAILED_MESSAGE } from "src/domain/failureTexts";
import { getSavedVerseId } from "src/domain/verses";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useContentWidth } from "src/hooks/useContentWidth";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import { selectTimeOfDay } from "src/redux/device/deviceSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectDailyVerse } from "src/redux/verses/verseSelectors";
import { toggleSavedVerse } from "src/redux/verses/verseThunks";
import { createStyles } from "src/screens/HomeScreen/HomeScreen.styles";

const SHARED_CARD_WIDTH = 360;

interface VerseActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function VerseAction({ icon, title, onPress }: VerseActionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="button" aria-label={title} onPress={onPress} style={styles.verseAction}>
      <Icon name={icon} />
      <AppText variant="label">{title}</AppText>
    </Touchable>
  );
}

export function DailyVerse(): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const verse = useAppSelector(selectDailyVerse);
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const savedVerseId = getSavedVerseId(verse);
  const isSaved = useAppSelector(
    (state) => rowSlices.savedVerses.selectById(state, savedVerseId) !== undefined,
  );
  const cardWidth = useContentWidth();
  const sharedCardRef = useRef<View>(null);

  const save = useAsyncAction(() => dispatch(toggleSavedVerse(savedVerseId)));
  const share = useAsyncAction(() => sharing.shareViewAsImage(sharedCardRef));

  return (
    <>
      <VerseCard verse={verse} timeOfDay={timeOfDay} width={cardWidth}>
        <View style={styles.verseActions}>
          <VerseAction icon="share-outline" title="Share" onPress={share.run} />
          <VerseAction
            icon={isSaved ? "bookmark" : "bookmark-outline"}
            title={isSaved ? "Saved" : "Save"}
            onPress={save.run}
          />
        </View>
      </VerseCard>
      <RetryBanner action={save} message={SAVE_FAILED_MESSAGE} />
      <RetryBanner action={share} message="The verse couldn’t be shared." />
      {/* The shared image: the same card off screen, with a margin and without buttons. */}
      <View ref={sharedCardRef} aria-hidden collapsable={false} style={styles.sharedCard}>
        <VerseCard verse={verse} timeOfDay={timeOfDay} width={SHARED_CARD_WIDTH}>
          <AppText variant="prayer" color="textSecondary" align="center" style={styles.wordmark}>
            Doorpost
          </AppText>
        </VerseCard>
      </View>
    </>
  );
}
