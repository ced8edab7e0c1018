import type { PushPlatform } from "contracts/push";
import { applyAirplaneMode } from "dev/fakes/airplaneMode";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "dev/fakes/fakeAppLifecycle";
import { createFakeBackgroundSync, type FakeBackgroundSync } from "dev/fakes/fakeBackgroundSync";
import { createFakeClock, type FakeClock } from "dev/fakes/fakeClock";
import { createFakeGateGuard, type FakeGateGuard } from "dev/fakes/fakeGateGuard";
import { createFakeIdentifiers } from "dev/fakes/fakeIdentifiers";
import {
  createFakeIdentityProviders,
  type FakeIdentityProviders,
} from "dev/fakes/fakeIdentityProviders";
import { createFakeKeepAwake, type FakeKeepAwake } from "dev/fakes/fakeKeepAwake";
import { createFakeLinks, type FakeLinks } from "dev/fakes/fakeLinks";
import { createFakeNetworkStatus, type FakeNetworkStatus } from "dev/fakes/fakeNetworkStatus";
import {
  createFakeNotificationPermission,
  type FakeNotificationPermission,
} from "dev/fakes/fakeNotificationPermission";
import { createFakeOwnerPrivacy, type FakeOwnerPrivacy } from "dev/fakes/fakeOwnerPrivacy";
import { createFakePushChannel, type FakePushChannel } from "dev/fakes/fakePushChannel";
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from "dev/fakes/fakeReminderScheduler";
import { createFakeSharing } from "dev/fakes/fakeSharing";
import { createFakeSpeech, type FakeSpeech } from "dev/fakes/fakeSpeech";
import { createFakeStoreBilling, type FakeStoreBilling } from "dev/fakes/fakeStoreBilling";
import type { CreateState } from "dev/fakes/observableState";
import type { SystemUi } from "dev/fakes/SystemUi";
import type { Services } from "src/services/Services";

/** The dependencies that differ between the browser and a test. */
interface FakePhoneOptions extends Pick<
  Services,
  "authClient" | "backendClient" | "components" | "files" | "logger" | "storage"
> {
  /** Returns an Apple or Google ID token that `authClient` accepts. */
  createIdToken: (email: string) => string;
  createState: CreateState;
  createUuid: () => string;
  systemUi: SystemUi;
  timeZone: string;
}

/** The app's services, with the controls through which the simulator and tests drive them. */
export interface FakePhone extends Services {
  appLifecycle: FakeAppLifecycle;
  backgroundSync: FakeBackgroundSync;
  clock: FakeClock;
  gateGuard: FakeGateGuard;
  identityProviders: FakeIdentityProviders;
  keepAwake: FakeKeepAwake;
  links: FakeLinks;
  networkStatus: FakeNetworkStatus;
  notificationPermission: FakeNotificationPermission;
  ownerPrivacy: FakeOwnerPrivacy;
  pushChannel: FakePushChannel;
  reminderScheduler: FakeReminderScheduler;
  speech: FakeSpeech;
  storeBilling: FakeStoreBilling;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { createState, systemUi } = options;
  const appLifecycle = createFakeAppLifecycle();
  const clock = createFakeClock(createState, options.timeZone);
  const identifiers = createFakeIdentifiers(createState, options.createUuid);
  const networkStatus = createFakeNetworkStatus(createState);
  const gateGuard = createFakeGateGuard(
    { appLifecycle, clock, createState, identifiers },
    systemUi,
  );
  const getPlatform = (): PushPlatform => gateGuard.state.get().platform;

  return {
    ...applyAirplaneMode(options, networkStatus),
    appearance: { setTheme: () => undefined },
    appLifecycle,
    backgroundSync: createFakeBackgroundSync(),
    clock,
    components: options.components,
    gateGuard,
    files: options.files,
    haptics: { playSuccess: () => undefined, playTap: () => undefined },
    identifiers,
    identityProviders: createFakeIdentityProviders(options, gateGuard),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(systemUi),
    logger: options.logger,
    networkStatus,
    notificationPermission: createFakeNotificationPermission(createState, systemUi),
    ownerPrivacy: createFakeOwnerPrivacy(createState, systemUi),
    pushChannel: createFakePushChannel(createState, options.createUuid(), getPlatform),
    reminderScheduler: createFakeReminderScheduler(createState, clock, getPlatform),
    sharing: createFakeSharing(systemUi),
    speech: createFakeSpeech(),
    storage: options.storage,
    storeBilling: createFakeStoreBilling({ ...options, gateGuard, networkStatus }, systemUi),
  };
}
