import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { isLockedSession, type ListedSession } from "src/domain/prayer/publishedSessions";
import { useAppSelector } from "src/hooks/store";
import { useFontScale } from "src/hooks/useFontScale";
import { useStyles } from "src/hooks/useStyles";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { createStyles } from "src/screens/PrayerScreen/PrayerScreen.styles";
import { size } from "src/style/layout";
import { getMaxFontScale } from "src/style/typography";

/** At the default text size two tiles share a row; larger text gives each its own. */
const MIN_TILE_WIDTH = 120;

export function SessionTile({ session }: { session: ListedSession }): ReactElement {
  const styles = useStyles(createStyles);
  const minWidth = MIN_TILE_WIDTH * Math.min(useFontScale(), getMaxFontScale("secondary"));
  const navigation = useNavigation();
  const hasPremium = useAppSelector(selectHasPremium);
  // A subscriber never sees the Paywall, even before the session's steps have been downloaded.
  const needsPremium = isLockedSession(session) && !hasPremium;

  function openSession(): void {
    if (needsPremium) {
      navigation.navigate("Paywall");
    } else {
      navigation.navigate("PrayerSession", { sessionId: session.id });
    }
  }

  return (
    <Touchable
      role="button"
      aria-label={`${session.title}, ${session.minutes} minutes${needsPremium ? ", Premium" : ""}`}
      onPress={openSession}
      style={[styles.tile, { minWidth }]}
    >
      <View style={styles.tileHeader}>
        <AppText variant="bodyStrong">{`${session.minutes} min`}</AppText>
        <Icon name={needsPremium ? "lock-closed" : "play"} color="accent" size={size.iconSm} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {session.title}
      </AppText>
    </Touchable>
  );
}
