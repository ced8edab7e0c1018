import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { PRAYER_FOCUSES, PRAYER_MINUTES, type PrayerFocus } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { Icon } from "src/components/Icon/Icon";
import { OptionSheet } from "src/components/OptionSheet/OptionSheet";
import { Touchable } from "src/components/Touchable/Touchable";
import { getBundledSession, PRAYER_FOCUS_LABELS } from "src/domain/prayer/prayerSessions";
import { useAppSelector } from "src/hooks/store";
import { selectToday } from "src/redux/device/deviceSlice";
import { selectDailyFocus } from "src/redux/prayer/prayerSelectors";
import { styles } from "src/screens/HomeScreen/PrayNow.styles";
import { size } from "src/style/layout";

const FOCUS_OPTIONS = PRAYER_FOCUSES.map((value) => ({ value, label: PRAYER_FOCUS_LABELS[value] }));

export function PrayNow(): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const dailyFocus = useAppSelector(selectDailyFocus);
  const [selection, setSelection] = useState<{ date: string; focus: PrayerFocus } | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const focus = selection?.date === today ? selection.focus : dailyFocus;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="sectionTitle">
          Pray now
        </AppText>
        <Touchable
          role="button"
          aria-label={`Kind of prayer: ${PRAYER_FOCUS_LABELS[focus]}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.focusButton}
        >
          <AppText variant="label" color="accent">
            {PRAYER_FOCUS_LABELS[focus]}
          </AppText>
          <Icon name="chevron-down" color="accent" size={size.iconSm} />
        </Touchable>
      </View>
      <View style={styles.durations}>
        {PRAYER_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            variant="soft"
            size="small"
            title={`${minutes} min`}
            aria-label={`Pray for ${minutes} minutes`}
            onPress={() =>
              navigation.navigate("PrayerSession", {
                sessionId: getBundledSession(focus, minutes).id,
              })
            }
            style={styles.duration}
          />
        ))}
      </View>
      {isSheetOpen && (
        <OptionSheet
          label="Kind of prayer"
          options={FOCUS_OPTIONS}
          value={focus}
          onChange={(value) => setSelection({ date: today, focus: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
