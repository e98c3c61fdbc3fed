const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Packages that ship only ES modules or untranspiled source, beyond those the preset lists. */
const UNTRANSPILED_PACKAGES = ["nativewind", "@gorhom", "nanoid", "three", "standard-navigation"];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/setupTests.ts"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  testMatch: ["**/*.test.ts", "**/*.test.tsx"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/browser/"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
  ),
  // With an empty cache, the first test that renders the app transforms all of it, for minutes.
  testTimeout: 600_000,
};
