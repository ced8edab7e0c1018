import { cacheSystemOffsets } from "contracts/timeZones";
import { deviceAppearance } from "src/services/appearance/deviceAppearance";
import { createDeviceAppLifecycle } from "src/services/appLifecycle/deviceAppLifecycle";
import { deviceBackgroundSync } from "src/services/backgroundSync/deviceBackgroundSync";
import { deviceClock } from "src/services/clock/deviceClock";
import { DeviceDateTimePicker } from "src/services/dateTimePicker/DeviceDateTimePicker";
import { createDeviceFiles } from "src/services/files/deviceFiles";
import { createDeviceFirebaseClients } from "src/services/firebase/deviceFirebaseClients";
import { DeviceAppTokenLabel } from "src/services/gateGuard/DeviceAppTokenLabel";
import { createDeviceGateGuard } from "src/services/gateGuard/deviceGateGuard";
import { deviceHaptics } from "src/services/haptics/deviceHaptics";
import { DeviceHtmlView } from "src/services/htmlView/DeviceHtmlView";
import { deviceIdentifiers } from "src/services/identifiers/deviceIdentifiers";
import { DeviceAppleSignInButton } from "src/services/identityProviders/DeviceAppleSignInButton";
import { deviceIdentityProviders } from "src/services/identityProviders/deviceIdentityProviders";
import { deviceKeepAwake } from "src/services/keepAwake/deviceKeepAwake";
import { deviceLinks } from "src/services/links/deviceLinks";
import { consoleLogger } from "src/services/logger/consoleLogger";
import { createDeviceNetworkStatus } from "src/services/networkStatus/deviceNetworkStatus";
import { deviceNotificationPermission } from "src/services/notificationPermission/deviceNotificationPermission";
import { deviceOwnerPrivacy } from "src/services/ownerPrivacy/deviceOwnerPrivacy";
import { createDevicePushChannel } from "src/services/pushChannel/devicePushChannel";
import { createDeviceReminderScheduler } from "src/services/reminderScheduler/deviceReminderScheduler";
import type { Services } from "src/services/Services";
import { deviceSharing } from "src/services/sharing/deviceSharing";
import { deviceSpeech } from "src/services/speech/deviceSpeech";
import { deviceStorage } from "src/services/storage/deviceStorage";
import { createDeviceStoreBilling } from "src/services/storeBilling/deviceStoreBilling";

export function createDeviceServices(): Services {
  cacheSystemOffsets(deviceClock.now(), deviceClock.getTimeZone());

  return {
    ...createDeviceFirebaseClients(),
    appearance: deviceAppearance,
    appLifecycle: createDeviceAppLifecycle(),
    backgroundSync: deviceBackgroundSync,
    clock: deviceClock,
    components: {
      AppleSignInButton: DeviceAppleSignInButton,
      AppTokenLabel: DeviceAppTokenLabel,
      DateTimePicker: DeviceDateTimePicker,
      HtmlView: DeviceHtmlView,
    },
    files: createDeviceFiles(),
    gateGuard: createDeviceGateGuard(),
    haptics: deviceHaptics,
    identifiers: deviceIdentifiers,
    identityProviders: deviceIdentityProviders,
    keepAwake: deviceKeepAwake,
    links: deviceLinks,
    logger: consoleLogger,
    networkStatus: createDeviceNetworkStatus(),
    notificationPermission: deviceNotificationPermission,
    ownerPrivacy: deviceOwnerPrivacy,
    pushChannel: createDevicePushChannel(),
    reminderScheduler: createDeviceReminderScheduler(deviceClock, consoleLogger),
    sharing: deviceSharing,
    speech: deviceSpeech,
    storage: deviceStorage,
    storeBilling: createDeviceStoreBilling(),
  };
}
