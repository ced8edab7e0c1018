import type { ComponentType } from "react";

import type { Appearance } from "src/services/appearance/Appearance";
import type { AppLifecycle } from "src/services/appLifecycle/AppLifecycle";
import type { AuthClient } from "src/services/auth/AuthClient";
import type { BackendClient } from "src/services/backend/BackendClient";
import type { BackgroundSync } from "src/services/backgroundSync/BackgroundSync";
import type { Clock } from "src/services/clock/Clock";
import type { DateTimePickerProps } from "src/services/dateTimePicker/DateTimePicker";
import type { Files } from "src/services/files/Files";
import type { AppTokenLabelProps } from "src/services/gateGuard/AppTokenLabel";
import type { GateGuard } from "src/services/gateGuard/GateGuard";
import type { Haptics } from "src/services/haptics/Haptics";
import type { HtmlViewProps } from "src/services/htmlView/HtmlView";
import type { Identifiers } from "src/services/identifiers/Identifiers";
import type {
  AppleSignInButtonProps,
  IdentityProviders,
} from "src/services/identityProviders/IdentityProviders";
import type { KeepAwake } from "src/services/keepAwake/KeepAwake";
import type { Links } from "src/services/links/Links";
import type { Logger } from "src/services/logger/Logger";
import type { NetworkStatus } from "src/services/networkStatus/NetworkStatus";
import type { NotificationPermission } from "src/services/notificationPermission/NotificationPermission";
import type { OwnerPrivacy } from "src/services/ownerPrivacy/OwnerPrivacy";
import type { PushChannel } from "src/services/pushChannel/PushChannel";
import type { ReminderScheduler } from "src/services/reminderScheduler/ReminderScheduler";
import type { Sharing } from "src/services/sharing/Sharing";
import type { Speech } from "src/services/speech/Speech";
import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";
import type { StoreBilling } from "src/services/storeBilling/StoreBilling";

/** Components that only a phone can draw. */
export interface NativeComponents {
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  AppTokenLabel: ComponentType<AppTokenLabelProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}

/** Everything outside JavaScript that the app uses. The entry point passes it to `startApp`. */
export interface Services {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  authClient: AuthClient;
  backendClient: BackendClient;
  backgroundSync: BackgroundSync;
  clock: Clock;
  components: NativeComponents;
  files: Files;
  gateGuard: GateGuard;
  haptics: Haptics;
  identifiers: Identifiers;
  identityProviders: IdentityProviders;
  keepAwake: KeepAwake;
  links: Links;
  logger: Logger;
  networkStatus: NetworkStatus;
  notificationPermission: NotificationPermission;
  ownerPrivacy: OwnerPrivacy;
  pushChannel: PushChannel;
  reminderScheduler: ReminderScheduler;
  sharing: Sharing;
  speech: Speech;
  storage: KeyValueStorage;
  storeBilling: StoreBilling;
}
