import { ThemeProvider } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PRAYER_FOCUSES, type PrayerFocus } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Landscape } from "src/components/Landscape/Landscape";
import { PRAYER_FOCUS_LABELS, PRAYER_FOCUS_SCENES } from "src/domain/prayer/prayerSessions";
import { listFocusSessions } from "src/domain/prayer/publishedSessions";
import { useAppSelector } from "src/hooks/store";
import { useContentWidth } from "src/hooks/useContentWidth";
import { useStyles } from "src/hooks/useStyles";
import { selectPublishedSessions } from "src/redux/prayer/publishedSessionsSlice";
import { createStyles } from "src/screens/PrayerScreen/PrayerScreen.styles";
import { SessionTile } from "src/screens/PrayerScreen/SessionTile";
import { landscapePalettes } from "src/style/colors";
import { sceneTheme } from "src/style/themes";

const LANDSCAPE_ASPECT_RATIO = 2.5;

const FOCUS_DESCRIPTIONS: Record<PrayerFocus, string> = {
  focus: "Gather a scattered mind.",
  thanks: "Notice what you’ve been given.",
  confession: "Tell the truth, and begin again.",
  intercession: "Bring others to God by name.",
};

export function FocusCard({ focus }: { focus: PrayerFocus }): ReactElement {
  const styles = useStyles(createStyles);
  const width = useContentWidth();
  const sessions = listFocusSessions(focus, useAppSelector(selectPublishedSessions));
  const timeOfDay = PRAYER_FOCUS_SCENES[focus];

  return (
    <Card style={styles.card}>
      <View style={{ backgroundColor: landscapePalettes[timeOfDay].nearHill }}>
        <Landscape
          timeOfDay={timeOfDay}
          dayIndex={PRAYER_FOCUSES.indexOf(focus) + 1}
          width={width}
          height={Math.round(width / LANDSCAPE_ASPECT_RATIO)}
        />
        <ThemeProvider value={sceneTheme}>
          <View style={styles.titles}>
            <AppText role="heading" variant="verse">
              {PRAYER_FOCUS_LABELS[focus]}
            </AppText>
            <AppText variant="secondary" color="accent">
              {FOCUS_DESCRIPTIONS[focus]}
            </AppText>
          </View>
        </ThemeProvider>
      </View>
      <View style={styles.tiles}>
        {sessions.map((session) => (
          <SessionTile key={session.id} session={session} />
        ))}
      </View>
    </Card>
  );
}
