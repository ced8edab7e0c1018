import type { ReactElement } from "react";
import { View } from "react-native";

import type { Translation } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Icon } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { findVerse, formatCitation } from "src/domain/verses";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/TranslationScreen/TranslationScreen.styles";
import { size } from "src/style/layout";

const SAMPLE_REFERENCE_ID = "Psalm.23.1";

const TRANSLATION_TEXTS: Record<Translation, { name: string; description: string }> = {
  WEB: { name: "World English Bible", description: "Clear, modern English" },
  KJV: { name: "King James Version", description: "The classic wording" },
};

interface Props {
  translation: Translation;
  isSelected: boolean;
  onPress: () => void;
}

export function TranslationCard({ translation, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { name, description } = TRANSLATION_TEXTS[translation];
  const verse = findVerse(SAMPLE_REFERENCE_ID, translation);

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={isSelected && styles.selectedCard}>
        <View style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          </View>
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            color={isSelected ? "accent" : "controlBorder"}
            size={size.iconLg}
          />
        </View>
        {verse && (
          <View style={styles.sample}>
            <AppText variant="verse">{verse.text}</AppText>
            <AppText variant="caption" color="accent">
              {formatCitation(verse)}
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}
