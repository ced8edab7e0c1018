import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import type { GuardState } from "src/domain/guard/guardState";
import { GUARD_STATE_MESSAGES } from "src/domain/guard/guardStateTexts";
import { useAppSelector } from "src/hooks/store";
import { selectGuardState } from "src/redux/guard/guardSlice";

const NOTICES: Partial<Record<GuardState, { tone: "info" | "error"; actionTitle: string }>> = {
  noApps: { tone: "info", actionTitle: "Choose apps" },
  selectionLost: { tone: "info", actionTitle: "Choose your apps again" },
  paused: { tone: "info", actionTitle: "Review" },
  permissionMissing: { tone: "error", actionTitle: "Fix it" },
  stopped: { tone: "error", actionTitle: "Fix it" },
  interrupted: { tone: "error", actionTitle: "Fix it" },
};

export function GuardNotice(): ReactElement | null {
  const navigation = useNavigation();
  const guardState = useAppSelector(selectGuardState);
  const notice = NOTICES[guardState];

  return notice ? (
    <Banner
      tone={notice.tone}
      icon={notice.tone === "info" ? "shield-outline" : undefined}
      message={GUARD_STATE_MESSAGES[guardState]}
      action={{ title: notice.actionTitle, onPress: () => navigation.navigate("AppsToGuard") }}
    />
  ) : null;
}
