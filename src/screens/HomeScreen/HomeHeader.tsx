import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { formatCount, formatDate } from "src/domain/formatting";
import { getGreeting } from "src/domain/greeting";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectLocalHour, selectToday } from "src/redux/device/deviceSlice";
import { selectEnabledApps, selectGuardState } from "src/redux/guard/guardSlice";
import { createStyles } from "src/screens/HomeScreen/HomeScreen.styles";
import { size } from "src/style/layout";

/** Screen widths from which "Good afternoon" and the chip fit side by side. */
const MIN_WIDTH_FOR_LARGE_GREETING = 390;
const MIN_WIDTH_FOR_FULL_LABEL = 410;

export function HomeHeader(): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectLocalHour);
  const isGuarding = useAppSelector(selectGuardState) === "active";
  const appCountLabel = formatCount(useAppSelector(selectEnabledApps).length, "app");
  const guardLabel = `${appCountLabel} guarded`;
  const { width } = useSafeAreaFrame();

  return (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(today, "dddd, MMMM D")}
        </AppText>
        <AppText
          role="heading"
          variant={width >= MIN_WIDTH_FOR_LARGE_GREETING ? "screenTitle" : "compactTitle"}
        >
          {getGreeting(hour)}
        </AppText>
      </View>
      {isGuarding && (
        <Touchable
          role="button"
          aria-label={guardLabel}
          onPress={() => navigation.navigate("AppsToGuard")}
          style={styles.guardTarget}
        >
          <View style={styles.guardChip}>
            <Icon name="shield-checkmark" color="success" size={size.iconSm} />
            <AppText variant="badge" color="success">
              {width >= MIN_WIDTH_FOR_FULL_LABEL ? guardLabel : appCountLabel}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}
