import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";

import type { Thought } from "contracts/content";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { IconButton } from "src/components/IconButton/IconButton";
import { RetryBanner } from "src/components/RetryBanner/RetryBanner";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SAVE_FAILED_MESSAGE } from "src/domain/failureTexts";
import { buildThoughtHtml } from "src/domain/thoughts/thoughtHtml";
import { isHttpsUrl } from "src/domain/thoughts/thoughtMarkdown";
import { formatSharedText } from "src/domain/thoughts/thoughtTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useFontScale } from "src/hooks/useFontScale";
import { useServices } from "src/hooks/useServices";
import { rowSlices } from "src/redux/rows/rowSlices";
import { toggleSavedThought } from "src/redux/thoughts/thoughtThunks";
import { createStyleSheet } from "src/screens/ThoughtDetailScreen/ThoughtReader.styles";
import { useAppTheme } from "src/style/themes";

export function ThoughtReader({ thought }: { thought: Thought }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const theme = useAppTheme();
  const fontScale = useFontScale();
  const { components, links, sharing } = useServices();
  const isSaved = useAppSelector(
    (state) => rowSlices.savedThoughts.selectById(state, thought.id) !== undefined,
  );
  const bodyHtml = useMemo(() => buildThoughtHtml(thought), [thought]);

  const save = useAsyncAction(() => dispatch(toggleSavedThought(thought)));
  const share = useAsyncAction(() => sharing.shareText(formatSharedText(thought)));
  const openLink = useAsyncAction(async (url: string) => {
    if (isHttpsUrl(url)) {
      await links.openUrl(url);
    }
  });

  function openJournalEditor(): void {
    navigation.navigate("JournalEditor", {
      prefill: { kind: "reflection", title: thought.title, linkedThoughtId: thought.id },
    });
  }

  const actions = (
    <>
      <IconButton icon="share-outline" label="Share" onPress={share.run} />
      <IconButton
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        color={isSaved ? "accent" : "text"}
        label={isSaved ? "Unsave" : "Save"}
        onPress={save.run}
      />
    </>
  );
  const footer = (
    <>
      <RetryBanner action={save} message={SAVE_FAILED_MESSAGE} />
      <RetryBanner action={share} message="The thought couldn’t be shared." />
      {openLink.hasFailed && <Banner tone="error" message="That link couldn’t be opened." />}
      <Button title="Journal about this" icon="create-outline" onPress={openJournalEditor} />
    </>
  );

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader onBack={() => navigation.goBack()} actions={actions} />}
      footer={footer}
    >
      <components.HtmlView
        label={thought.title}
        bodyHtml={bodyHtml}
        styleSheet={createStyleSheet(theme, fontScale)}
        onLinkPress={openLink.run}
      />
    </Screen>
  );
}
