import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import jest from "eslint-plugin-jest";
import reactHooks from "eslint-plugin-react-hooks";
import reactNativeA11y from "eslint-plugin-react-native-a11y";
import unicorn from "eslint-plugin-unicorn";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "test/**"];
const UI_DIRECTORIES = ["src/screens", "src/components", "src/hooks", "src/navigation"];
/** Built-ins that Hermes lacks, or has only in some versions. */
const UNVERIFIED_HERMES_METHODS = [
  "difference",
  "fromAsync",
  "groupBy",
  "intersection",
  "isDisjointFrom",
  "isSubsetOf",
  "isSupersetOf",
  "symmetricDifference",
  "throwIfAborted",
  "toSorted",
  "withResolvers",
];

/** Forbids `files` to import from `directories` or from `dev/` and `test/`. */
function restrictImports(files, directories) {
  const regex = String.raw`^(\.\./)*(${["dev", "test", ...directories].join("|")})/`;
  const message = "Imports point from screens to redux to domain and services to contracts.";
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/lib/", "**/.expo/", "build/", "ios/", "android/", "src/generated/"]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  unicorn.configs.unopinionated,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { project: "tsconfig.source.json" } },
    plugins: { "react-native-a11y": reactNativeA11y },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "react-native-a11y/has-valid-accessibility-actions": "error",
      "react-native-a11y/has-valid-accessibility-descriptors": "error",
      "react-native-a11y/no-nested-touchables": "error",
      // Hermes lacks Array.prototype.toSorted.
      "unicorn/no-array-sort": "off",
      // Scripts and Expo configuration files run as CommonJS.
      "unicorn/prefer-module": "off",
      "unicorn/prefer-top-level-await": "off",
      // It mistakes the `match` method of Redux action creators for String.prototype.match.
      "unicorn/prefer-regexp-test": "off",
      // TypeScript requires the explicit `undefined` that this rule removes.
      "unicorn/no-useless-undefined": "off",
    },
  },
  restrictImports(["index.ts", "src/**", "modules/**", "scripts/**"], []),
  restrictImports(["src/redux/**"], UI_DIRECTORIES),
  restrictImports(
    ["src/domain/**", "src/services/**"],
    [...UI_DIRECTORIES, "src/redux", "src/app"],
  ),
  restrictImports(["contracts/**", "functions/**"], ["src"]),
  {
    files: ["src/**"],
    ignores: [...TEST_FILES, "src/services/clock/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: [
            "MemberExpression[object.name='Date'][property.name='now']",
            "NewExpression[callee.name='Date'][arguments.length=0]",
            "CallExpression[callee.name='dayjs'][arguments.length=0]",
          ].join(", "),
          message: "Read the current time from the Clock service.",
        },
      ],
    },
  },
  {
    // Tests and the simulator run on V8, so they cannot detect an API that Hermes lacks.
    files: ["index.ts", "src/**", "contracts/**", "modules/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "Buffer", "crypto", "Iterator"],
      "no-restricted-properties": [
        "error",
        { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
        { property: "union", allowObjects: ["v"] },
        ...UNVERIFIED_HERMES_METHODS.map((property) => ({ property })),
      ],
    },
  },
  {
    // StyleSheet.create infers the style names, which an annotation would only repeat.
    files: ["**/*.styles.ts"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["**/*.js", "**/*.mjs", ...TEST_FILES],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {
      globals: { __dirname: "readonly", module: "writable", require: "readonly" },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  { files: TEST_FILES, extends: [jest.configs["flat/recommended"]] },
  prettier,
);
