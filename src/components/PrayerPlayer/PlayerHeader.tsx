import type { ReactElement } from "react";
import { View } from "react-native";

import type { PrayerSession } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Icon } from "src/components/Icon/Icon";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { PRAYER_FOCUS_LABELS } from "src/domain/prayer/prayerSessions";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useStyles } from "src/hooks/useStyles";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import { size } from "src/style/layout";

/** Larger text would leave the shaded top of the sky and lose its contrast. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  session: PrayerSession;
  onEnd: () => void;
}

export function PlayerHeader({ session, onEnd }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const isReadAloudEnabled = useAppSelector((state) => selectSettings(state).isReadAloudEnabled);
  const readAloudToggle = useAsyncAction(() =>
    dispatch(updateSettings({ isReadAloudEnabled: !isReadAloudEnabled })),
  );

  return (
    <>
      <View style={styles.header}>
        <Touchable
          role="switch"
          aria-label="Read aloud"
          aria-checked={isReadAloudEnabled}
          onPress={readAloudToggle.run}
          style={styles.headerButton}
        >
          <Icon
            name={isReadAloudEnabled ? "volume-high" : "volume-mute-outline"}
            size={size.iconLg}
          />
        </Touchable>
        <AppText
          role="heading"
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
          style={styles.headerTitle}
        >
          {`${PRAYER_FOCUS_LABELS[session.focus]} · ${session.minutes} min`}
        </AppText>
        <Touchable role="button" onPress={onEnd} style={styles.headerButton}>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE}>End</AppText>
        </Touchable>
      </View>
      {readAloudToggle.hasFailed && (
        <View style={styles.headerBanner}>
          <Banner tone="error" message="Read aloud couldn’t be changed. Try again." />
        </View>
      )}
    </>
  );
}
