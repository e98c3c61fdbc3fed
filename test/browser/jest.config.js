module.exports = {
  rootDir: "../..",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/browser/**/*.test.ts"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  // These tests run in Node and pass functions to the page, so only the types are stripped.
  transform: {
    "\\.ts$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  maxWorkers: 1,
  testTimeout: 240_000,
};
