import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import type { BrowserSystemUi } from "dev/browser/browserSystemUi";
import { SAMPLE_APPS } from "dev/fakes/sampleApps";
import { PanelSwitch } from "dev/simulator/panel/PanelControls";
import { createStyles } from "dev/simulator/Simulator.styles";
import { useObservableState } from "dev/simulator/useObservableState";
import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { Card } from "src/components/Card/Card";
import { useStyles } from "src/hooks/useStyles";

function SystemDialog({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="alertdialog" aria-label={title} style={styles.promptBackdrop}>
      <Card style={styles.prompt}>
        <AppText variant="caption" color="textSecondary">
          Simulated system
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
      </Card>
    </View>
  );
}

interface AppPickerProps {
  selectedTokens: string[];
  close: (tokens: string[] | null) => void;
}

function AppPicker({ selectedTokens, close }: AppPickerProps): ReactElement {
  const [tokens, setTokens] = useState(selectedTokens);
  return (
    <SystemDialog title="Choose activities">
      {SAMPLE_APPS.map(({ label, platformToken }) => (
        <PanelSwitch
          key={label}
          label={label}
          isOn={tokens.includes(platformToken)}
          onChange={(isOn) =>
            setTokens(
              isOn ? [...tokens, platformToken] : tokens.filter((token) => token !== platformToken),
            )
          }
        />
      ))}
      <Button size="small" title="Done" onPress={() => close(tokens)} />
      <Button size="small" variant="quiet" title="Cancel" onPress={() => close(null)} />
    </SystemDialog>
  );
}

export function SystemDialogs({ systemUi }: { systemUi: BrowserSystemUi }): ReactElement | null {
  const { prompt, appPicker } = useObservableState(systemUi.state);

  if (appPicker) {
    return <AppPicker {...appPicker} />;
  }
  return (
    prompt && (
      <SystemDialog title={prompt.title}>
        <AppText variant="secondary">{prompt.message}</AppText>
        <Button size="small" title={prompt.confirmTitle} onPress={() => prompt.close(true)} />
        {prompt.cancelTitle && (
          <Button
            size="small"
            variant="quiet"
            title={prompt.cancelTitle}
            onPress={() => prompt.close(false)}
          />
        )}
      </SystemDialog>
    )
  );
}
