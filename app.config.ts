import type { ExpoConfig } from "expo/config";

type Environment = Record<string, string | undefined>;
type Plugins = NonNullable<ExpoConfig["plugins"]>;

const PRODUCTION_VARIABLES = [
  "APPLE_TEAM_ID",
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN",
  "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID",
  "EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID",
  "GOOGLE_SERVICES_JSON",
];

const BACKGROUND_COLOR = { light: "#F8F3EA", dark: "#11151C" };
const ACCENT_COLOR = { light: "#8A5A1C", dark: "#E0B570" };
const ICON_BACKGROUND_COLOR = "#0F1626";
const FACE_ID_TEXT = "Doorpost uses Face ID to unlock your journal.";

// Dependencies declare these permissions. DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at launch.
const BLOCKED_ANDROID_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SCHEDULE_EXACT_ALARM",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

// React Native and the Expo modules call these APIs. The gate's App Group uses plain files.
const ACCESSED_API_REASONS = {
  DiskSpace: "E174.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  UserDefaults: "CA92.1",
};

// The server stores these for a user who signs in or subscribes. Prayers show a religious belief,
// which Apple classifies as SensitiveInfo.
const COLLECTED_DATA_TYPES = [
  "DeviceID",
  "EmailAddress",
  "Name",
  "OtherUserContent",
  "ProductInteraction",
  "PurchaseHistory",
  "SensitiveInfo",
  "UserID",
];

function validateProductionEnvironment(environment: Environment): void {
  const missingNames = PRODUCTION_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `The production build profile requires these environment variables: ${missingNames.join(", ")}`,
    );
  }
}

function createIosConfig(environment: Environment, appId: string): ExpoConfig["ios"] {
  const authDomain = environment.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
  return {
    bundleIdentifier: appId,
    appleTeamId: environment.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    associatedDomains: authDomain ? [`applinks:${authDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  };
}

function createAndroidConfig(environment: Environment, appId: string): ExpoConfig["android"] {
  const authDomain = environment.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
  const emailLinkFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: { scheme: "https", host: authDomain, pathPrefix: "/__/auth/links" },
  };
  return {
    package: appId,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-icon.png",
      monochromeImage: "./assets/icons/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: authDomain ? [emailLinkFilter] : undefined,
  };
}

/** Google returns to the app through a URL scheme that is the client id with its parts reversed. */
function createGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split(".").toReversed().join(".");
  return [["@react-native-google-signin/google-signin", { iosUrlScheme }]];
}

function createPlugins(environment: Environment, appId: string): Plugins {
  return [
    "expo-apple-authentication",
    "expo-background-task",
    "expo-localization",
    [
      "expo-build-properties",
      {
        // Notifee ships its core library in this directory. The path is relative to android/app.
        android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] },
        // An app that is built with the iOS 27 SDK fails at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ["expo-dev-client", { addGeneratedScheme: environment.APP_VARIANT === "development" }],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_TEXT }],
    [
      "expo-notifications",
      { icon: "./assets/icons/notification-icon.png", color: ACCENT_COLOR.light },
    ],
    // The library's backup rules would exclude the journal; withAndroidStorage replaces them.
    ["expo-secure-store", { faceIDPermission: FACE_ID_TEXT, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash-light.png",
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: "./assets/icons/splash-dark.png", backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
    [
      "@react-native-community/datetimepicker",
      {
        android: {
          datePicker: { colorAccent: ACCENT_COLOR },
          timePicker: {
            // The header's text is white in both themes.
            headerBackground: { light: ACCENT_COLOR.light, dark: ACCENT_COLOR.light },
            numbersSelectorColor: ACCENT_COLOR,
          },
        },
      },
    ],
    ...createGoogleSignInPlugins(environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    "./plugins/withAndroidStorage.ts",
    "./plugins/withOnDemandPushToken.ts",
    ["./plugins/withGateExtensions.ts", { appGroup: environment.APP_GROUP ?? `group.${appId}` }],
  ];
}

export function createAppConfig(environment: Environment): ExpoConfig {
  if (environment.EAS_BUILD_PROFILE === "production") {
    validateProductionEnvironment(environment);
  }
  // The development variant installs beside the production app.
  const isDevelopment = environment.APP_VARIANT === "development";
  const productionAppId = environment.APP_ID ?? "app.doorpost";
  const appId = isDevelopment ? `${productionAppId}.dev` : productionAppId;

  return {
    name: isDevelopment ? "Doorpost Dev" : "Doorpost",
    slug: "doorpost",
    version: "1.0.0",
    scheme: "doorpost",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icons/icon.png",
    ios: createIosConfig(environment, appId),
    android: createAndroidConfig(environment, appId),
    plugins: createPlugins(environment, appId),
    extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}

export default createAppConfig(process.env);
