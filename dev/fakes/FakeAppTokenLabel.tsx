import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { getSampleApp } from "dev/fakes/sampleApps";
import { AppInitial } from "src/components/AppInitial/AppInitial";
import type { AppTokenLabelProps } from "src/services/gateGuard/AppTokenLabel";
import { typography } from "src/style/typography";

export function FakeAppTokenLabel(props: AppTokenLabelProps): ReactElement {
  const app = getSampleApp(props.platformToken);
  return props.variant === "title" ? (
    <Text numberOfLines={1} style={[typography.body, { color: props.color }]}>
      {app.label}
    </Text>
  ) : (
    <View style={props.style}>
      <AppInitial app={app} style={{ flex: 1 }} />
    </View>
  );
}
