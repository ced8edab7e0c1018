import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";

/** Goes back when premium starts: after a purchase, a restore, an approval or a background retry. */
export function useLeaveOnPremium(): void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const hasPremium = useAppSelector(selectHasPremium);
  const wasFreeTierRef = useRef(false);

  useEffect(() => {
    if (!hasPremium) {
      wasFreeTierRef.current = true;
    } else if (wasFreeTierRef.current && isFocused) {
      wasFreeTierRef.current = false;
      haptics.playSuccess();
      navigation.goBack();
    }
  }, [haptics, hasPremium, isFocused, navigation]);
}
