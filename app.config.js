const { version } = require("./package.json");

const APPLICATION_ID = "app.wavewalk";

const CAMERA_PURPOSE =
  "Wavewalk uses the camera to follow your walk, and to photograph floor plans and places in a survey.";
const LOCATION_PURPOSE =
  "The system shares your Wi-Fi network's name only with apps that have location access. Wavewalk never reads or stores your position.";
const PHOTOS_PURPOSE = "Wavewalk opens only the floor plan or photo that you choose.";
const SAVE_IMAGE_PURPOSE = "Wavewalk saves an exported map to Photos when you choose Save Image.";
const MOTION_PURPOSE =
  "Wavewalk uses motion data to tell you when the phone moves too fast to map.";
const LOCAL_NETWORK_PURPOSE =
  "Wavewalk connects to a speed-test server on your network if you enter one.";

/** App Store Connect does not reliably read the privacy manifests of statically linked pods. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: "E174.1", // Free space before a write
  NSPrivacyAccessedAPICategoryFileTimestamp: "C617.1", // Files in the app's container
  NSPrivacyAccessedAPICategorySystemBootTime: "35F9.1", // Elapsed time
  NSPrivacyAccessedAPICategoryUserDefaults: "CA92.1", // The app's own preferences
};

const requiredProductionVariables = [
  "EXPO_PUBLIC_SPEED_TEST_URL",
  ...(process.env.EAS_BUILD_PLATFORM === "android" ? ["PLAY_LICENSE_KEY"] : []),
];
for (const name of requiredProductionVariables) {
  if (process.env.EAS_BUILD_PROFILE === "production" && !process.env[name]) {
    throw new Error(`Build profile "production" requires the environment variable ${name}.`);
  }
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Wavewalk",
  slug: "wavewalk",
  version,
  platforms: ["ios", "android"],
  scheme: ["wavewalk", "app"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PURPOSE,
      // The share sheet's Save Image action runs under the app's own permissions.
      NSPhotoLibraryAddUsageDescription: SAVE_IMAGE_PURPOSE,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#090F14",
    },
    // The template and libraries declare these, and Wavewalk uses none of them.
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    [
      "expo-build-properties",
      {
        // An app built with Xcode 27 crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
        android: {
          // The system's PBKDF2-HMAC-SHA256, which protects backups, exists from Android 8.
          minSdkVersion: 26,
          // A speed-test server on the LAN rarely has a certificate.
          usesCleartextTraffic: true,
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 200,
        backgroundColor: "#EFF4F7",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#090F14" },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ["expo-sensors", { motionPermission: MOTION_PURPOSE }],
    "./plugins/withSignalIntent",
    "./plugins/withoutSystemBackup",
    "./plugins/withManifestOverrides",
  ],
};
