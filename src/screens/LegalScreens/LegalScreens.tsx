import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { styles } from "src/screens/LegalScreens/LegalScreens.styles";
import { type LegalText, PRIVACY_POLICY, TERMS } from "src/screens/LegalScreens/legalTexts";

function LegalScreen({ title, summary, sections }: LegalText): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <Card>
        <AppText variant="prayer">{summary}</AppText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="sectionTitle">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

export function PrivacyPolicyScreen(): ReactElement {
  return <LegalScreen {...PRIVACY_POLICY} />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen {...TERMS} />;
}
