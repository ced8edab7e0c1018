import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { ReminderIcon } from "src/components/ReminderIcon/ReminderIcon";
import type { ReminderDraft } from "src/domain/reminders/reminderRules";
import { getReminderBody, REMINDER_TITLES } from "src/domain/reminders/reminderTexts";
import { useAppSelector } from "src/hooks/store";
import { selectToday } from "src/redux/device/deviceSlice";
import { styles } from "src/screens/ReminderEditorScreen/ReminderEditorScreen.styles";

export function ReminderPreview({ draft: { type, time } }: { draft: ReminderDraft }): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <Card style={styles.preview}>
      <ReminderIcon type={type} />
      <View style={styles.previewTexts}>
        <AppText variant="caption" color="accent">
          {REMINDER_TITLES[type]}
        </AppText>
        <AppText variant="prayer">
          {type === "thought"
            ? "Something new from the library each time."
            : getReminderBody(type, today, time)}
        </AppText>
      </View>
    </Card>
  );
}
