import type { ReactElement } from "react";
import { View } from "react-native";

import { type Translation, TRANSLATIONS } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useStyles } from "src/hooks/useStyles";
import type { RootScreenProps } from "src/navigation/routes";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import { TranslationCard } from "src/screens/TranslationScreen/TranslationCard";
import { createStyles } from "src/screens/TranslationScreen/TranslationScreen.styles";

export function TranslationScreen({ navigation }: RootScreenProps<"Translation">): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const selectedTranslation = useAppSelector(selectTranslation);
  const save = useAsyncAction((translation: Translation) =>
    dispatch(updateSettings({ translation })),
  );

  return (
    <Screen header={<ScreenHeader title="Bible translation" onBack={navigation.goBack} />}>
      <AppText color="textSecondary">For your daily verse, your gate and your prayers.</AppText>
      {save.hasFailed && (
        <Banner tone="error" message="Your choice couldn’t be saved. Please try again." />
      )}
      <View role="radiogroup" aria-label="Bible translation" style={styles.options}>
        {TRANSLATIONS.map((translation) => (
          <TranslationCard
            key={translation}
            translation={translation}
            isSelected={translation === selectedTranslation}
            onPress={() => save.run(translation)}
          />
        ))}
      </View>
    </Screen>
  );
}
