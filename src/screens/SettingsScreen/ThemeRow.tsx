import { type ReactElement, useState } from "react";

import { FieldError } from "src/components/FieldError/FieldError";
import { ListRow } from "src/components/ListRow/ListRow";
import { OptionSheet } from "src/components/OptionSheet/OptionSheet";
import { type Settings, THEME_PREFERENCES } from "src/domain/settings";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";

const THEME_LABELS: Record<Settings["theme"], string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: THEME_LABELS[value] }));

export function ThemeRow(): ReactElement {
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector((state) => selectSettings(state).theme);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const save = useAsyncAction((theme: Settings["theme"]) => dispatch(updateSettings({ theme })));

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Theme"
        value={THEME_LABELS[currentTheme]}
        onPress={() => setIsSheetOpen(true)}
      />
      {save.hasFailed && <FieldError message="Your theme couldn’t be saved. Please try again." />}
      {isSheetOpen && (
        <OptionSheet
          label="Theme"
          options={THEME_OPTIONS}
          value={currentTheme}
          onChange={save.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
