const fs = require("node:fs");
const path = require("node:path");

const { IOSConfig } = require("expo/config-plugins");

const INTENT_FILE_NAME = "ReportSignalIntent.swift";
const INTENT_PATH = path.join(__dirname, "../modules/wifi-signal/app-target", INTENT_FILE_NAME);

/** Compiles the App Intent into the app target, since Xcode finds no intents in a static pod. */
module.exports = function withSignalIntent(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: INTENT_FILE_NAME,
    contents: fs.readFileSync(INTENT_PATH, "utf8"),
    overwrite: true,
  });
};
