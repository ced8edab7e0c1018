const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = "firebase|@firebase|immer|react-redux|@reduxjs|uuid|@gorhom";

const sharedOptions = {
  // The same roots as `paths` in tsconfig.json.
  moduleNameMapper: {
    "^(assets|content|contracts|dev|functions|modules|scripts|src|test)/(.*)$": "<rootDir>/$1/$2",
  },
  modulePathIgnorePatterns: ["<rootDir>/build/"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
  ),
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: "node",
  transform: {
    "\\.(m?js|tsx?)$": [
      "babel-jest",
      { caller: { name: "jest", platform: "ios", isServer: true } },
    ],
  },
};

/** Returns the project of the tests in test/<suiteName>/. */
function createSuiteProject(suiteName) {
  return {
    ...nodeOptions,
    displayName: suiteName,
    testMatch: [`<rootDir>/test/${suiteName}/**/*.test.ts`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Tests that render components or import a React Native library: *.test.tsx.
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/__tests__/**/*.test.tsx"],
      transform: { "\\.mjs$": "babel-jest" },
      setupFilesAfterEnv: ["<rootDir>/test/support/app/setUpAppTests.ts"],
    },
    {
      // Tests of plain TypeScript: *.test.ts.
      ...nodeOptions,
      displayName: "node",
      testMatch: ["<rootDir>/**/__tests__/**/*.test.ts"],
    },
    createSuiteProject("emulator"),
    createSuiteProject("native"),
    createSuiteProject("bundle"),
    createSuiteProject("e2e"),
  ],
};
