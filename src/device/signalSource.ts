import { addEventListener, getLinkingURL, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";

import { parseLinkUrl } from "~/lib/signal/parseLinkUrl";
import { parseSampleFields } from "~/lib/signal/parseSampleFields";
import type {
  LinkSample,
  PollingDriver,
  ShortcutDriver,
  SignalSource,
} from "~/services/signalSource";

import { WifiSignal, type NativeSampleFields } from "../../modules/wifi-signal";

const POLLING_INTERVAL_MS = 1000;

type FieldsHandler = (fields: NativeSampleFields) => void;

function createShortcutDriver(handleFields: FieldsHandler): ShortcutDriver {
  const signedShortcutUri = WifiSignal.getSignedShortcutUri();
  WifiSignal.addListener("onIntentSample", handleFields);
  return {
    kind: "shortcut",
    hasSignedShortcut: signedShortcutUri !== null,
    async install() {
      // Shortcuts cannot open another app's file URL, but it accepts the file from the share sheet.
      if (signedShortcutUri !== null) await shareAsync(signedShortcutUri);
      else await openURL("shortcuts://create-shortcut");
    },
    async run(shortcutName) {
      await openURL(`shortcuts://run-shortcut?name=${encodeURIComponent(shortcutName)}`);
    },
  };
}

function createPollingDriver(handleFields: FieldsHandler): PollingDriver {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function pollConnection(): Promise<void> {
    if (AppState.currentState !== "active") return;
    try {
      const fields = await WifiSignal.readConnection();
      if (fields !== null) handleFields(fields);
    } catch (error) {
      // The user sees a stopped feed, and the next poll tries again.
      console.warn("WifiSignal.readConnection failed.", error);
    }
  }

  return {
    kind: "polling",
    start() {
      clearInterval(timer);
      timer = setInterval(() => void pollConnection(), POLLING_INTERVAL_MS);
      void pollConnection();
    },
    stop: () => clearInterval(timer),
  };
}

/** Merges link URLs with the system's own source: the App Intent on iOS, polling on Android. */
export function createDeviceSignalSource(): SignalSource {
  const listeners = new Set<(sample: LinkSample) => void>();
  // The URL that launched the app arrived before anything could subscribe.
  let launchSample = parseLinkUrl(getLinkingURL() ?? "", Date.now());

  function emitSample(sample: LinkSample | null): void {
    if (sample !== null) listeners.forEach((listener) => listener(sample));
  }

  addEventListener("url", ({ url }) => emitSample(parseLinkUrl(url, Date.now())));
  const createDriver = Platform.OS === "ios" ? createShortcutDriver : createPollingDriver;

  return {
    driver: createDriver((fields) => emitSample(parseSampleFields(fields, Date.now()))),
    subscribe(listener) {
      listeners.add(listener);
      emitSample(launchSample);
      launchSample = null;
      return () => listeners.delete(listener);
    },
  };
}
