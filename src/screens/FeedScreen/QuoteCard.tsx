import type { ReactElement } from "react";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";

interface Props {
  caption: string;
  text: string;
  source: string;
  onPress?: () => void;
}

/** Navy in both themes; render it in `sceneTheme`. */
export function QuoteCard({ caption, text, source, onPress }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card onPress={onPress} style={styles.quoteCard}>
      <AppText variant="caption" color="accent" style={styles.caption}>
        {caption}
      </AppText>
      <AppText variant="quote">{text}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {source}
      </AppText>
    </Card>
  );
}
