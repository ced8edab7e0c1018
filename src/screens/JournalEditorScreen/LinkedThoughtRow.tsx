import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { useAppSelector } from "src/hooks/store";
import { selectThoughtTitle } from "src/redux/thoughts/thoughtSelectors";

export function LinkedThoughtRow({ thoughtId }: { thoughtId: string }): ReactElement {
  const navigation = useNavigation();
  // Undefined once the thought has left the cache; ThoughtDetail then fetches it.
  const title = useAppSelector((state) => selectThoughtTitle(state, thoughtId));

  return (
    <ListSection>
      <ListRow
        icon="book-outline"
        title={title ?? "A thought from the Feed"}
        subtitle="Read it again"
        onPress={() => navigation.navigate("ThoughtDetail", { thoughtId })}
      />
    </ListSection>
  );
}
