import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { AccountSection } from "dev/simulator/panel/AccountSection";
import { DisplaySection } from "dev/simulator/panel/DisplaySection";
import { type LauncherProps, LauncherSection } from "dev/simulator/panel/LauncherSection";
import { NotificationsSection } from "dev/simulator/panel/NotificationsSection";
import { PermissionsSection } from "dev/simulator/panel/PermissionsSection";
import { PhoneSection } from "dev/simulator/panel/PhoneSection";
import { PremiumSection } from "dev/simulator/panel/PremiumSection";
import { SampleDataSection } from "dev/simulator/panel/SampleDataSection";
import { createStyles } from "dev/simulator/panel/SimulatorPanel.styles";
import { SpeechSection } from "dev/simulator/panel/SpeechSection";
import { TimeSection } from "dev/simulator/panel/TimeSection";
import { AppText } from "src/components/AppText/AppText";
import { useStyles } from "src/hooks/useStyles";

export function SimulatorPanel({ phone, onOpenApp }: LauncherProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText variant="sectionTitle">Simulated phone {phone.phoneId}</AppText>
      <LauncherSection phone={phone} onOpenApp={onOpenApp} />
      <TimeSection phone={phone} />
      <PermissionsSection phone={phone} />
      <SampleDataSection phone={phone} />
      <AccountSection phone={phone} />
      <PremiumSection phone={phone} />
      <NotificationsSection phone={phone} />
      <DisplaySection phone={phone} />
      <PhoneSection phone={phone} />
      <SpeechSection phone={phone} />
    </ScrollView>
  );
}
