import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppSelector } from "src/hooks/store";
import { selectAccountNotice, selectReceivedLink } from "src/redux/account/accountSlice";

/** Shows an email link or an account notice above the current screen, which keeps its state. */
export function useAccountRedirect(): void {
  const navigation = useNavigation();
  const link = useAppSelector(selectReceivedLink);
  const notice = useAppSelector(selectAccountNotice);

  useEffect(() => {
    if (link) {
      const route = link.purpose === "signIn" ? "Account" : "DeleteAccount";
      navigation.navigate(route, undefined, { pop: true });
    }
  }, [link, navigation]);

  useEffect(() => {
    if (notice) {
      navigation.navigate("Account", undefined, { pop: true });
    }
  }, [navigation, notice]);
}
