import NetInfo from "@react-native-community/netinfo";

import type { NetworkStatus } from "src/services/networkStatus/NetworkStatus";

export function createDeviceNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google URL, also for a user who never signs in.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
