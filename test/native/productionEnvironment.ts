export const PRODUCTION_VARIABLES = {
  APPLE_TEAM_ID: "TESTTEAM01",
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-doorpost",
  EXPO_PUBLIC_FIREBASE_APP_ID: "1:1:web:1",
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: "auth.example.com",
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
  GOOGLE_SERVICES_JSON: "./google-services.json",
};

export const PRODUCTION_ENVIRONMENT = { ...PRODUCTION_VARIABLES, EAS_BUILD_PROFILE: "production" };
