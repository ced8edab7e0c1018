import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { Icon } from "src/components/Icon/Icon";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SearchField } from "src/components/SearchField/SearchField";
import { Touchable } from "src/components/Touchable/Touchable";
import type { SelectedApp } from "src/domain/guard/guardedAppDrafts";
import { normalizeSearchText } from "src/domain/searchText";
import { useBackHandler } from "src/hooks/useBackHandler";
import { useStyles } from "src/hooks/useStyles";
import { AppIcon } from "src/screens/AppsToGuardScreen/AppIcon";
import { createStyles } from "src/screens/AppsToGuardScreen/AppsToGuardScreen.styles";
import type { InstalledApps } from "src/screens/AppsToGuardScreen/useInstalledApps";
import type { InstalledApp } from "src/services/gateGuard/GateGuard";
import { size } from "src/style/layout";

interface Props {
  installedApps: InstalledApps;
  initialSelection: SelectedApp[];
  onDone: (selectedApps: SelectedApp[]) => void;
}

function ListPlaceholder({ loadStatus, retryLoad }: InstalledApps): ReactElement {
  if (loadStatus === "loading") {
    return <LoadingState message="Finding your apps…" />;
  }
  return loadStatus === "failed" ? (
    <RetryState title="Your apps couldn’t be listed" onRetry={retryLoad} />
  ) : (
    <EmptyState icon="search" title="No app by that name" message="Try a shorter search." />
  );
}

export function InstalledAppPicker({
  installedApps,
  initialSelection,
  onDone,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const [selectedApps, setSelectedApps] = useState(initialSelection);
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeSearchText(query.trim());
  const visibleApps = installedApps.apps.filter(({ label }) =>
    normalizeSearchText(label).includes(normalizedQuery),
  );

  function finishSelection(): void {
    onDone(selectedApps);
  }

  useBackHandler(finishSelection);

  function renderApp({ item: app }: { item: InstalledApp }): ReactElement {
    const otherApps = selectedApps.filter(
      ({ platformToken }) => platformToken !== app.platformToken,
    );
    const isSelected = otherApps.length < selectedApps.length;
    return (
      <Touchable
        role="checkbox"
        aria-label={app.label}
        aria-checked={isSelected}
        onPress={() => setSelectedApps(isSelected ? otherApps : [...selectedApps, app])}
        style={styles.pickerRow}
      >
        <AppIcon app={app} iconUri={app.iconUri} />
        <AppText style={styles.rowTexts}>{app.label}</AppText>
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          color={isSelected ? "success" : "controlBorder"}
          size={size.iconLg}
        />
      </Touchable>
    );
  }

  return (
    <Screen
      layout="fill"
      header={
        <>
          <ScreenHeader title="Choose apps" onBack={finishSelection} />
          <SearchField label="Search apps" query={query} onChange={setQuery} />
        </>
      }
      footer={
        <Button
          title={selectedApps.length > 0 ? `Done · ${selectedApps.length} chosen` : "Done"}
          onPress={finishSelection}
        />
      }
    >
      <FlatList
        data={visibleApps}
        extraData={selectedApps}
        keyExtractor={(app) => app.platformToken}
        renderItem={renderApp}
        ListEmptyComponent={<ListPlaceholder {...installedApps} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pickerList}
      />
    </Screen>
  );
}
