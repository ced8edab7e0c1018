import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { OptionSheet } from "src/components/OptionSheet/OptionSheet";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import { size } from "src/style/layout";

interface Props {
  years: number[];
  visibleYear: number;
  onSelect: (year: number) => void;
}

export function YearButton({ years, visibleYear, onSelect }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityRole="button"
        aria-label={`Jump to a year, ${visibleYear}`}
        onPress={() => setIsOpen(true)}
        style={styles.yearButton}
      >
        <View style={styles.yearPill}>
          <AppText variant="label">{visibleYear}</AppText>
          <Icon name="chevron-down" size={size.iconSm} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          label="Jump to a year"
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={visibleYear}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
