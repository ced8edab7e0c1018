import { ThemeProvider } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Verse } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { ArchFrame } from "src/components/ArchFrame/ArchFrame";
import { Landscape } from "src/components/Landscape/Landscape";
import { styles } from "src/components/VerseCard/VerseCard.styles";
import type { TimeOfDay } from "src/domain/localTime";
import { formatCitation } from "src/domain/verses";
import { landscapePalettes } from "src/style/colors";
import { sceneTheme } from "src/style/themes";

interface Props {
  verse: Verse;
  timeOfDay: TimeOfDay;
  width: number;
  /** Shown below the citation, in the scene theme. */
  children: ReactNode;
}

export function VerseCard({ verse, timeOfDay, width, children }: Props): ReactElement {
  return (
    <ThemeProvider value={sceneTheme}>
      <ArchFrame width={width} backgroundColor={landscapePalettes[timeOfDay].nearHill}>
        <Landscape
          timeOfDay={timeOfDay}
          dayIndex={verse.dayIndex}
          width={width}
          height={Math.round(width / 2)}
        />
        <View style={styles.content}>
          <AppText variant="verse" align="center">
            {verse.text}
          </AppText>
          <AppText variant="caption" color="accent" align="center">
            {formatCitation(verse)}
          </AppText>
          {children}
        </View>
      </ArchFrame>
    </ThemeProvider>
  );
}
