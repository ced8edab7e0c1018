import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { JournalKind } from "contracts/rows";
import { ChipGroup } from "src/components/ChipGroup/ChipGroup";
import type { Option } from "src/components/Option";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";

const KIND_FILTERS: Option<JournalKind | undefined>[] = [
  { value: undefined, label: "All" },
  { value: "reflection", label: "Reflections" },
  { value: "answered_prayer", label: "Answered prayers" },
  { value: "prayer_note", label: "Prayer notes" },
];

interface Props {
  kind: JournalKind | undefined;
  onChange: (kind: JournalKind | undefined) => void;
}

export const KindFilter = memo(function KindFilter({ kind, onChange }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.filters}>
      <ChipGroup label="Filter" options={KIND_FILTERS} value={kind} onChange={onChange} />
    </View>
  );
});
