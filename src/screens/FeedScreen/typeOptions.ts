import { THOUGHT_TYPES, type ThoughtType } from "contracts/content";
import type { Option } from "src/components/Option";
import { THOUGHT_TYPE_LABELS } from "src/domain/thoughts/thoughtTexts";

export const ALL_TYPES_OPTION: Option<null> = { value: null, label: "All" };

export const THOUGHT_TYPE_OPTIONS: Option<ThoughtType>[] = THOUGHT_TYPES.map((type) => ({
  value: type,
  label: THOUGHT_TYPE_LABELS[type].plural,
}));
