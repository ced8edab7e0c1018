import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { PRAYER_FOCUSES } from "contracts/content";
import { Banner } from "src/components/Banner/Banner";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectIsAppActive, selectIsOnline } from "src/redux/device/deviceSlice";
import {
  selectHasPremium,
  selectIsEntitlementLoaded,
} from "src/redux/entitlement/entitlementSlice";
import { selectLatestSessionRefresh } from "src/redux/prayer/publishedSessionsSlice";
import {
  refreshPublishedSessions,
  refreshPublishedSessionsIfStale,
} from "src/redux/prayer/publishedSessionThunks";
import { FocusCard } from "src/screens/PrayerScreen/FocusCard";
import { PrayerListCard } from "src/screens/PrayerScreen/PrayerListCard";

export function PrayerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const hasPremium = useAppSelector(selectHasPremium);
  const canRefresh = useAppSelector(
    (state) =>
      isFocused && isOnline && selectIsAppActive(state) && selectIsEntitlementLoaded(state),
  );
  const hasRefreshFailed = useAppSelector(
    (state) => selectLatestSessionRefresh(state)?.status === "failed",
  );

  useEffect(() => {
    if (canRefresh) {
      void dispatch(refreshPublishedSessionsIfStale());
    }
  }, [canRefresh, dispatch, hasPremium]);

  return (
    <Screen header={<ScreenHeader title="Prayer" />}>
      <PrayerListCard />
      {PRAYER_FOCUSES.map((focus) => (
        <FocusCard key={focus} focus={focus} />
      ))}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. New sessions will arrive when you reconnect."
        />
      )}
      {isOnline && hasRefreshFailed && (
        <Banner
          message="We couldn’t check for new sessions."
          action={{ title: "Retry", onPress: () => void dispatch(refreshPublishedSessions()) }}
        />
      )}
    </Screen>
  );
}
