import type { Translation } from "contracts/content";
import { getShieldPrayer } from "src/domain/gate/gateContent";
import { formatCitation, listVerses } from "src/domain/verses";
import type {
  GateConfiguration,
  ShieldedApp,
  ShieldLabels,
} from "src/services/gateGuard/GateGuard";

const SHIELD_LABELS: ShieldLabels = {
  putDownButton: "Put phone down",
  openGateButton: "Pause and continue",
  openDoorpostTitle: "Open Doorpost to continue",
  openDoorpostBody: "A verse and a short prayer are waiting there.",
  serviceChannelName: "Gate",
  serviceNotificationTitle: "Your gate is on",
  serviceNotificationBody: "A verse will meet you before your guarded apps.",
};

export function buildGateConfiguration(
  apps: ShieldedApp[],
  translation: Translation,
): GateConfiguration {
  return {
    apps,
    shieldTexts: listVerses(translation).map((verse) => ({
      verseId: verse.id,
      verseText: verse.text,
      reference: formatCitation(verse),
      prayer: getShieldPrayer(verse.dayIndex),
    })),
    labels: SHIELD_LABELS,
  };
}
