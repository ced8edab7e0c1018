import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useStore } from "react-redux";

import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import type { RootState } from "src/redux/rootReducer";
import { selectThoughtAvailability } from "src/redux/thoughts/thoughtSelectors";

/** A locked thought opens the Paywall, and then itself if the user returns with premium. */
export function useOpenThought(): (thoughtId: string) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const lockedThoughtIdRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      const thoughtId = lockedThoughtIdRef.current;
      lockedThoughtIdRef.current = null;
      if (thoughtId !== null && selectHasPremium(store.getState())) {
        navigation.navigate("ThoughtDetail", { thoughtId });
      }
    }, [navigation, store]),
  );

  return useCallback(
    (thoughtId) => {
      if (selectThoughtAvailability(store.getState(), thoughtId) === "locked") {
        lockedThoughtIdRef.current = thoughtId;
        navigation.navigate("Paywall");
      } else {
        navigation.navigate("ThoughtDetail", { thoughtId });
      }
    },
    [navigation, store],
  );
}
