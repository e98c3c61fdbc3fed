/** Generates the native projects in a temporary copy, and checks their permissions and modules. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./checkAndroidProject";

const PROJECT_ENTRIES = ["app.config.js", "package.json", "assets", "modules", "plugins"];

const EXPECTED_IOS_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

interface ModuleConfig {
  apple?: { modules?: string[]; appDelegateSubscribers?: string[] };
  android?: { modules?: string[] };
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? "").sort();
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, "ios/Wavewalk/Info.plist"), "utf8");
  assert.deepEqual(
    listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
    EXPECTED_IOS_PURPOSE_KEYS,
  );
  assert.match(infoPlist, /UIApplicationSceneManifest/);
  const xcodeProject = readFileSync(
    path.join(projectDirectory, "ios/Wavewalk.xcodeproj/project.pbxproj"),
    "utf8",
  );
  assert.match(
    xcodeProject,
    /Intent\.swift in Sources/,
    "The App Intent is not compiled into the app target.",
  );
}

/** Autolinking accepts a class name that no source file declares. */
function checkModuleClasses(moduleDirectory: string): void {
  const config = JSON.parse(
    readFileSync(path.join(moduleDirectory, "expo-module.config.json"), "utf8"),
  ) as ModuleConfig;
  for (const className of [
    ...(config.apple?.modules ?? []),
    ...(config.apple?.appDelegateSubscribers ?? []),
  ]) {
    const source = readFileSync(path.join(moduleDirectory, "ios", `${className}.swift`), "utf8");
    assert.match(source, new RegExp(`public (final )?class ${className}\\b`));
  }
  for (const qualifiedName of config.android?.modules ?? []) {
    const nameParts = qualifiedName.split(".");
    const source = readFileSync(
      `${path.join(moduleDirectory, "android/src/main/java", ...nameParts)}.kt`,
      "utf8",
    );
    assert.ok(
      source.includes(`package ${nameParts.slice(0, -1).join(".")}\n`),
      `${qualifiedName} declares another package.`,
    );
    assert.match(source, new RegExp(`class ${nameParts.at(-1)} : Module\\(\\)`));
  }
}

async function main(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "wavewalk-prebuild-"));
  try {
    for (const entry of PROJECT_ENTRIES)
      cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
    execFileSync("npx", ["expo", "prebuild", "--no-install"], {
      cwd: projectDirectory,
      stdio: ["ignore", "ignore", "inherit"],
    });
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  for (const moduleName of readdirSync("modules"))
    checkModuleClasses(path.join("modules", moduleName));
  console.log("The generated projects and the module classes are as expected.");
}

void main();
