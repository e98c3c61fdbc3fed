export const signal = {
  restart: "Restart feed",
  help: "Help",
  status: { unlinked: "Link signal", live: "Live", stopped: "No feed", offWifi: "No Wi-Fi" },
  chipLabel: "Wi-Fi signal: {{status}}",
  banner: {
    title: "No signal feed",
    stopped: "Nothing is measured until readings arrive again.",
    offWifi: "This phone is not on Wi-Fi here. Measuring goes on once it reconnects.",
    markNoWifi: "Mark no Wi-Fi here",
  },
  location: {
    askTitle: "Show your network’s name?",
    askMessage:
      "Your phone shares the name of its Wi-Fi network only with apps that have location access. Wavewalk never reads or stores where you are.",
    deniedTitle: "The network name is hidden",
    deniedMessage:
      "Location access is off, so the network shows as “Unknown”. The signal is still measured, and Wavewalk never reads or stores where you are.",
    allow: "Allow access",
  },
  networkChange: {
    title: "You joined another network",
    message:
      "This phone is now on “{{ssid}}”. Counting it mixes its signal into this scan. Otherwise measuring waits until you are back on the first network.",
    accept: "Count it",
    decline: "Don’t count",
    waitingTitle: "Waiting for your network",
    waitingMessage: "Readings on “{{ssid}}” are not counted in this scan.",
  },
  setup: {
    overline: "Link setup",
    title: "Link the signal",
    helpTitle: "Nothing arriving?",
    wifi: "Wi-Fi",
    copied: "Copied",
    wifiTip: {
      title: "Join a Wi-Fi network",
      detail: "Wavewalk measures only the network that this phone is on.",
    },
    state: {
      unlinked: "Waiting for first reading",
      unlinkedDetail: "This will turn green.",
      live: "Signal linked",
      liveDetail: "{{dbm}} on {{network}}",
      late: "Reading received",
      lateDetail: "It was too old to map. Leave ts out of the address.",
      stopped: "Linked, but the feed has stopped",
      stoppedDetail: "One tap starts it again.",
      offWifi: "This phone is not on Wi-Fi",
      offWifiDetail: "Join the network that you want to measure.",
    },
  },
  shortcut: {
    name: "Wavewalk Signal",
    whyTitle: "A shortcut reads your signal",
    why: "iPhone and iPad share Wi-Fi strength only with Apple’s Shortcuts app. A small shortcut passes it to Wavewalk every second, and it never leaves this device. You set it up once.",
    relayName: "Shortcuts",
    install: "Install shortcut",
    run: "Run shortcut",
    appMissing: "Shortcuts did not open. Get it from the App Store, then try again.",
    signedHint:
      "Tap Install shortcut, choose Shortcuts and tap Add Shortcut. Then come back and run it.",
    editorHint:
      "In a new shortcut, add each action with the editor’s search bar. Switch back here to look as often as you like.",
    stepsTitle: "Build it in {{stepCount}} steps",
    showSteps: "Build it yourself instead",
    copyName: "Copy name",
    steps: {
      name: {
        title: "Name the shortcut",
        detail: "Tap the title at the top, then Rename. The name must match exactly.",
      },
      open: {
        title: "Add “Open App”",
        detail: "Choose Wavewalk, so that you come straight back here.",
      },
      repeat: {
        title: "Add “Repeat”",
        detail: "Set it to 3600 times. Drag every later action above End Repeat.",
      },
      details: {
        title: "Add “Get Network Details” three times",
        detail: "Choose Wi-Fi in each, and one of these details.",
      },
      report: {
        title: "Add Wavewalk’s “Report Signal”",
        detail:
          "Touch and hold each field, choose Select Variable, and pick the matching result from step 4.",
      },
      stop: {
        title: "Add “If” and “Stop This Shortcut”",
        detail: "This ends the shortcut soon after you leave Wavewalk. Type Stop with a capital S.",
      },
      wait: {
        title: "Add “Wait”",
        detail: "Put it between End If and End Repeat. Then come back and tap Run shortcut.",
      },
    },
    /** Square brackets mark the values that the user fills in. */
    actions: {
      open: "Open [Wavewalk]",
      repeat: "Repeat [3600 times]",
      rssi: "Get [Wi-Fi] network’s [RSSI]",
      ssid: "Get [Wi-Fi] network’s [Network Name]",
      bssid: "Get [Wi-Fi] network’s [BSSID]",
      report: "Report [RSSI] on [Network Name] from [BSSID]",
      condition: "If [Report Signal] [is] [Stop]",
      stop: "Stop this shortcut",
      wait: "Wait [1 second]",
    },
    tips: {
      name: {
        title: "Check the name",
        detail: "If Shortcuts cannot find it, rename it to exactly “Wavewalk Signal”.",
      },
      permission: {
        title: "Answer its questions",
        detail: "On the first run, Shortcuts asks to share network details. Choose Always Allow.",
      },
      order: {
        title: "Check the order",
        detail: "A single reading and then nothing means that an action lies below End Repeat.",
      },
      version: {
        title: "No RSSI to choose?",
        detail: "Shortcuts offers it from iOS 17. Update this device in Settings.",
      },
    },
  },
  polling: {
    whyTitle: "Let Wavewalk read your signal",
    why: "Wavewalk checks the strength of the Wi-Fi network that you are on, once a second and only while the app is open. It never leaves this phone.",
    relayName: "Android",
    run: "Start reading",
    switchTitle: "Read signal strength",
    switchDescription: "Android asks for location access only to share the network’s name.",
    automationTitle: "Or use an automation app",
    automation:
      "Have an app such as Tasker or MacroDroid open this address every second, with its own values filled in. The strength is in dBm and the name is URL-encoded.",
    copyUrl: "Copy address",
    tips: {
      switch: {
        title: "Turn on the switch",
        detail: "With “Read signal strength” on, you need no other app.",
      },
      unit: {
        title: "Send dBm, not percent",
        detail: "From an automation app, rssi must be a whole number from −120 to −1.",
      },
      time: {
        title: "Leave out the time",
        detail: "A reading whose ts is over 2 seconds old cannot be used. Without ts it is fresh.",
      },
    },
  },
} as const;
