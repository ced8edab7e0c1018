import { ThemeProvider } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "src/components/IconButton/IconButton";
import { RetryBanner } from "src/components/RetryBanner/RetryBanner";
import { SAVE_FAILED_MESSAGE } from "src/domain/failureTexts";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { type AppTheme, useAppTheme } from "src/style/themes";

interface Props {
  /** Names the bookmark for screen readers. */
  title: string;
  isSaved: boolean;
  onToggle: () => Promise<void>;
  /** The theme of the card and its bookmark. The default is the screen's. */
  theme?: AppTheme;
  children: ReactNode;
}

/** Draws a bookmark over the corner of a card. They are siblings, since buttons cannot nest. */
export function BookmarkedCard({ title, isSaved, onToggle, theme, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const screenTheme = useAppTheme();
  const toggleBookmark = useAsyncAction(onToggle);

  return (
    <View style={styles.bookmarkedCard}>
      <ThemeProvider value={theme ?? screenTheme}>
        {children}
        <IconButton
          icon={isSaved ? "bookmark" : "bookmark-outline"}
          color={isSaved ? "accent" : "textSecondary"}
          label={`${isSaved ? "Unsave" : "Save"} ${title}`}
          onPress={toggleBookmark.run}
          style={styles.corner}
        />
      </ThemeProvider>
      <RetryBanner action={toggleBookmark} message={SAVE_FAILED_MESSAGE} />
    </View>
  );
}
