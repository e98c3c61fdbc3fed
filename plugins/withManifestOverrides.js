const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/** A foldable's two screens can differ in density, and a recreated activity loses its capture. */
function handleDensityChanges(androidManifest) {
  const attributes = getMainActivityOrThrow(androidManifest).$;
  const configChanges = new Set([...attributes["android:configChanges"].split("|"), "density"]);
  attributes["android:configChanges"] = [...configChanges].join("|");
}

/** Up to API level 28, expo-image-picker refuses to open the camera without this permission. */
function limitStoragePermission({ manifest }) {
  const permission = manifest["uses-permission"].find(
    ({ $ }) => $["android:name"] === STORAGE_PERMISSION,
  );
  permission.$["android:maxSdkVersion"] = "28";
  permission.$["tools:replace"] = "android:maxSdkVersion";
}

/** expo-camera's entry makes Google Play download a barcode scanner when the app is installed. */
function removeBarcodeDownload(androidManifest) {
  const application = getMainApplicationOrThrow(androidManifest);
  const name = "com.google.mlkit.vision.DEPENDENCIES";
  application["meta-data"] = [
    ...(application["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== name),
    { $: { "android:name": name, "tools:node": "remove" } },
  ];
}

function disableWebViewMetrics(androidManifest) {
  const application = getMainApplicationOrThrow(androidManifest);
  addMetaDataItemToMainApplication(application, "android.webkit.WebView.MetricsOptOut", "true");
}

/** Sets the Android manifest entries for which the app config has no option. */
module.exports = function withManifestOverrides(config) {
  return withAndroidManifest(config, (modConfig) => {
    handleDensityChanges(modConfig.modResults);
    limitStoragePermission(modConfig.modResults);
    removeBarcodeDownload(modConfig.modResults);
    disableWebViewMetrics(modConfig.modResults);
    return modConfig;
  });
};
