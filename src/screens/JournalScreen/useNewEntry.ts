import { useNavigation } from "@react-navigation/native";

import type { JournalKind } from "contracts/rows";

/** Returns a function that opens the editor on an empty entry of `kind`. */
export function useNewEntry(kind: JournalKind = "reflection"): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("JournalEditor", { prefill: { kind } });
}
