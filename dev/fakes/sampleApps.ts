import type { InstalledApp } from "src/services/gateGuard/GateGuard";

const SAMPLE_APP_LABELS = [
  "Instagram",
  "YouTube",
  "TikTok",
  "News",
  "Reddit",
  "Games",
  "Shopping",
  "Météo",
];

export const SAMPLE_APPS: InstalledApp[] = SAMPLE_APP_LABELS.map((label, index) => ({
  platformToken: `com.example.app${index}`,
  label,
  iconUri: null,
}));

export function getSampleApp(labelOrToken: string): InstalledApp {
  const sampleApp = SAMPLE_APPS.find(
    ({ label, platformToken }) => label === labelOrToken || platformToken === labelOrToken,
  );
  if (!sampleApp) {
    throw new RangeError(`No sample app has the label or token "${labelOrToken}"`);
  }
  return sampleApp;
}
