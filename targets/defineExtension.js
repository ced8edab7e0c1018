const SHARED_ENTITLEMENTS = [
  "com.apple.developer.family-controls",
  "com.apple.security.application-groups",
];

/** Returns the target config of a Screen Time extension, which has the app's App Group. */
function defineExtension({ type, name }) {
  return (config) => ({
    type,
    name,
    displayName: config.name,
    deploymentTarget: "16.4",
    entitlements: Object.fromEntries(
      SHARED_ENTITLEMENTS.map((key) => [key, config.ios.entitlements[key]]),
    ),
  });
}

module.exports = { defineExtension };
