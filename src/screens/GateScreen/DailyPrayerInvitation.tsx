import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "src/components/Button/Button";
import { Screen } from "src/components/Screen/Screen";
import { VerseCard } from "src/components/VerseCard/VerseCard";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useBackHandler } from "src/hooks/useBackHandler";
import { useContentWidth } from "src/hooks/useContentWidth";
import { selectTimeOfDay } from "src/redux/device/deviceSlice";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { resolveGate } from "src/redux/gate/resolveGate";
import { selectDailyVerse } from "src/redux/verses/verseSelectors";
import { GateError } from "src/screens/GateScreen/GateError";
import { GateHeading } from "src/screens/GateScreen/GateHeading";
import { styles } from "src/screens/GateScreen/GateScreen.styles";

interface Props {
  gate: OpenGate;
  onBegin: () => void;
}

export function DailyPrayerInvitation({ gate, onBegin }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const verse = useAppSelector(selectDailyVerse);
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const cardWidth = useContentWidth();

  useBackHandler(() => void dispatch(resolveGate("dismiss", 0)));

  return (
    <Screen
      header={<GateHeading gate={gate} note="You chose to begin each day with prayer." />}
      footer={
        <>
          <GateError />
          <Button title="Pray for 2 minutes" onPress={onBegin} />
          <Button
            variant="outlined"
            title="Put phone down"
            onPress={() => void dispatch(resolveGate("putDown", 0))}
          />
        </>
      }
    >
      <View style={styles.dailyVerse}>
        <VerseCard verse={verse} timeOfDay={timeOfDay} width={cardWidth}>
          <View style={styles.dailyVerseEnd} />
        </VerseCard>
      </View>
    </Screen>
  );
}
