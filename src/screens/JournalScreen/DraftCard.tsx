import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Icon } from "src/components/Icon/Icon";
import type { JournalDraft } from "src/domain/journal/journalDrafts";
import { getEntryExcerpt } from "src/domain/journal/journalSearch";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import { size } from "src/style/layout";

export function DraftCard({ draft }: { draft: JournalDraft }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const caption = draft.isNew ? "Draft" : "Unsaved changes";
  const excerpt = getEntryExcerpt(draft.values.title.trim() || draft.values.body);

  return (
    <Card
      aria-label={`${caption}, ${excerpt}`}
      onPress={() => navigation.navigate("JournalEditor", { entryId: draft.id })}
      style={styles.draftCard}
    >
      <View style={styles.captionRow}>
        <Icon name="pencil" color="textSecondary" size={size.iconSm} />
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="label" color="accent" style={styles.captionDate}>
          Continue
        </AppText>
      </View>
      <AppText variant="prayer" numberOfLines={2}>
        {excerpt}
      </AppText>
    </Card>
  );
}
