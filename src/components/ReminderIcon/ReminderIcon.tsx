import type { ReactElement } from "react";

import type { ReminderType } from "contracts/rows";
import { ArchIcon } from "src/components/ArchIcon/ArchIcon";
import type { IconName } from "src/components/Icon/Icon";

const ICONS: Record<ReminderType, IconName> = {
  verse: "book",
  prayer: "flame",
  thought: "sparkles",
};

export function ReminderIcon({ type }: { type: ReminderType }): ReactElement {
  return <ArchIcon name={ICONS[type]} />;
}
