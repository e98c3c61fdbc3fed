export const settings = {
  pro: {
    upgradeTitle: "Wavewalk Pro",
    upgradeMessage: "Unlimited scans, full reports and no ads, for one payment.",
    upgrade: "Upgrade",
    restore: "Restore",
    restoreLabel: "Restore purchase",
    ownedTitle: "You have Pro",
    ownedMessage: "Every limit is lifted. Thank you.",
  },
  sections: { display: "Display", surveys: "Surveys", data: "Your data", help: "Help" },
  appearance: { label: "Appearance", system: "System", light: "Light", dark: "Dark" },
  units: { label: "Units", metric: "Meters", imperial: "Feet" },
  haptics: { title: "Haptics", description: "A tick for each tap and reading" },
  palette: {
    title: "Default colors",
    message: "New scans start with these. Each scan then keeps its own.",
    reset: "Reset",
  },
  target: {
    title: "Coverage target",
    message:
      "A place counts as covered when its signal is at least this strong. Every survey and report uses it.",
    presets: {
      "-60": "Demanding",
      "-67": "Video calls",
      "-70": "Browsing",
      "-80": "Just connected",
    },
  },
  signalLink: "Signal link",
  speedServer: { title: "Speed-test server", notSet: "Not set" },
  backup: { title: "Backup and restore", description: "One file with every survey" },
  deleteExamples: {
    title: "Delete examples",
    confirmTitle: "Delete the examples?",
    confirmMessage: "They do not come back. Your own surveys are not touched.",
    done: "Examples deleted",
  },
  deleteAll: {
    title: "Delete all data",
    confirmTitle: "Delete all data?",
    confirmMessage:
      "Every project, scan, plan, photo and speed result on this phone is deleted, and there is no cloud copy. Pro and your preferences stay.",
    confirm: "Delete all",
    done: "All data deleted",
  },
  licenses: { title: "Licenses", message: "Wavewalk is built with this open-source software." },
  version: "Wavewalk {{version}}",
} as const;
