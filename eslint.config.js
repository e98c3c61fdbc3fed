const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/{acceptance,browser,setup,support}/**"];

/** Imports run one way. Each layer of src lists the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  app: ["device"],
  components: ["device", "app"],
  hooks: ["device", "app", "components"],
  lib: ["device", "app", "components", "hooks"],
  services: ["device", "app", "components", "hooks", "lib"],
  device: ["app", "components", "hooks"],
};

const FRAMEWORK_PATTERN = {
  regex: "^(react|react-.*|@react-.*|expo|expo-.*|@expo/.*|zustand|nativewind)$",
  message: "src/lib must not depend on React or Expo.",
};

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    {
      regex: `^(~/|(\\.\\./)+)(${forbiddenLayers.join("|")})/`,
      message: `src/${layer} must not import from: ${forbiddenLayers.join(", ")}.`,
    },
    { regex: "^(\\.\\./)+(dev|test)/", message: "Only tests may import from dev/ or test/." },
    ...(layer === "lib" ? [FRAMEWORK_PATTERN] : []),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES_MESSAGE = "Hermes does not provide this API.";

module.exports = defineConfig([
  {
    ignores: [
      "**/dist/",
      "**/.expo/",
      "ios/",
      "android/",
      "output/",
      "dev/public/",
      "**/*.generated.ts",
    ],
  },
  expoConfig,
  {
    // tsc reports these, and the rules parse every dependency to do the same.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["Buffer", "crypto", "WebAssembly", "document", "window", "localStorage"].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/^ +$/], JSXExpressionContainer[expression.value=' '])",
          message: "React Native reports an error for a string outside a Text element.",
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
        { object: "Intl", property: "ListFormat", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    // React Three Fiber's JSX elements take three.js properties, which this rule does not know.
    files: ["**/*.tsx"],
    rules: { "react/no-unknown-property": "off" },
  },
]);
