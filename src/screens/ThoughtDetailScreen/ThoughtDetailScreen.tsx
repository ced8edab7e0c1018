import type { ReactElement } from "react";

import { useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { selectReadableThought } from "src/redux/thoughts/thoughtSelectors";
import { ThoughtReader } from "src/screens/ThoughtDetailScreen/ThoughtReader";
import { UnavailableThought } from "src/screens/ThoughtDetailScreen/UnavailableThought";

export function ThoughtDetailScreen({ route }: RootScreenProps<"ThoughtDetail">): ReactElement {
  const { thoughtId } = route.params;
  const thought = useAppSelector((state) => selectReadableThought(state, thoughtId));

  // A push can replace `thoughtId` while the screen is open.
  return thought ? (
    <ThoughtReader key={thoughtId} thought={thought} />
  ) : (
    <UnavailableThought key={thoughtId} thoughtId={thoughtId} />
  );
}
