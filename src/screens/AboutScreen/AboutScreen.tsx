import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { selectTimeOfDay } from "src/redux/device/deviceSlice";
import { ILLUSTRATION_WIDTH, styles } from "src/screens/AboutScreen/AboutScreen.styles";

const CREDITS = [
  {
    title: "World English Bible",
    subtitle: "Public domain. The name is a trademark of eBible.org.",
  },
  { title: "King James Version", subtitle: "Public domain outside the United Kingdom." },
  {
    title: "Newsreader",
    subtitle: "Typeface © 2020 The Newsreader Project Authors. SIL Open Font License 1.1.",
  },
  { title: "Ionicons", subtitle: "Icons by Ionic. MIT License." },
];

export function AboutScreen({ navigation }: RootScreenProps<"About">): ReactElement {
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <View style={styles.hero}>
        <ArchLandscape timeOfDay={timeOfDay} width={ILLUSTRATION_WIDTH} />
        <AppText role="heading" variant="screenTitle" style={styles.name}>
          Doorpost
        </AppText>
        {version && (
          <AppText variant="secondary" color="textSecondary">
            Version {version}
          </AppText>
        )}
        <AppText variant="prayer" color="textSecondary" align="center" style={styles.description}>
          Named for Deuteronomy 6:9, where God’s words are written on the doorposts, to be met on
          the way in and on the way out.
        </AppText>
      </View>

      <ListSection>
        <ListRow title="Privacy policy" onPress={() => navigation.navigate("PrivacyPolicy")} />
        <ListRow title="Terms of use" onPress={() => navigation.navigate("Terms")} />
      </ListSection>

      <ListSection title="Credits">
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListSection>
    </Screen>
  );
}
