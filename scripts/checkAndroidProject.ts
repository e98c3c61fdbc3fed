import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const MANIFEST_PATH = "src/main/AndroidManifest.xml";

/** Maven artifacts are not in node_modules, so Play Billing's com.android.vending.BILLING is absent. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Google Play infers these from the permissions, and requires them unless they are declared. */
const IMPLIED_FEATURES = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.location",
];

const FOLD_CONFIG_CHANGES = [
  "density",
  "orientation",
  "screenLayout",
  "screenSize",
  "smallestScreenSize",
];

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface ExpoAutolinking {
  modules: { projects: { sourceDir: string }[] }[];
  configuration?: { buildFromSource: string[] };
}

interface ReactNativeAutolinking {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function runAutolinking(command: string): unknown {
  const args = ["expo-modules-autolinking", command, "--platform", "android", "--json"];
  return JSON.parse(execFileSync("npx", args, { encoding: "utf8" }));
}

function readLibraryManifests({ modules }: ExpoAutolinking): Promise<AndroidManifest[]> {
  const { dependencies } = runAutolinking("react-native-config") as ReactNativeAutolinking;
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  const manifestPaths = projects
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function checkMergedPermissions(manifests: AndroidManifest[]): void {
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const names = new Set(entries.map(({ $ }) => $["android:name"]));
  for (const { $ } of entries) if ($["tools:node"] === "remove") names.delete($["android:name"]);
  assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);
}

function checkMergedFeatures(manifests: AndroidManifest[]): void {
  const features = manifests.flatMap(({ manifest }) => manifest["uses-feature"] ?? []);
  const requiredFeatures = features.filter(({ $ }) => $["android:required"] !== "false");
  assert.deepEqual(requiredFeatures, []);
  const names = features.map(({ $ }) => $["android:name"]);
  for (const name of IMPLIED_FEATURES)
    assert.ok(names.includes(name), `No manifest declares ${name} as optional.`);
}

function checkAppManifest(manifestXml: string): void {
  assert.match(manifestXml, /WRITE_EXTERNAL_STORAGE"[^>]*android:maxSdkVersion="28"/);
  assert.match(manifestXml, /android:allowBackup="false"/);
  assert.match(manifestXml, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifestXml, /android:scheme="wavewalk"/);
  assert.match(manifestXml, /android:scheme="app"/);
  for (const change of FOLD_CONFIG_CHANGES)
    assert.match(manifestXml, new RegExp(`android:configChanges="[^"]*\\b${change}\\b`));
}

/** Checks the app's manifest, and what Gradle merges into it from every autolinked library. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifestPath = path.join(projectDirectory, "android/app", MANIFEST_PATH);
  checkAppManifest(readFileSync(appManifestPath, "utf8"));

  const autolinking = runAutolinking("resolve") as ExpoAutolinking;
  const manifests = [
    await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath),
    ...(await readLibraryManifests(autolinking)),
  ];
  checkMergedPermissions(manifests);
  checkMergedFeatures(manifests);
  assert.ok(
    autolinking.configuration?.buildFromSource.includes("expo-camera"),
    "expo.autolinking.android.buildFromSource in package.json must list expo-camera: its prebuilt library links ML Kit even with barcodeScannerEnabled: false.",
  );
}
