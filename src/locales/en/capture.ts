export const capture = {
  defaultName: "{{mode}} {{date}}",
  close: "Leave scan",
  help: "How to scan",
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  stop: "Stop",
  takePhoto: "Take Photo",
  instruction: {
    heatmap: "Hold the phone up and walk through every room.",
    scan3d: "Sweep the camera over walls, floors and stairs.",
    terrain: "Aim at the ground ahead and walk in lanes.",
  },
  status: {
    ready: "{{mode}} · Ready",
    progress: "{{duration}} · {{readings}}",
    recordingLabel: "Recording, {{duration}}, {{readings}}",
    pausedLabel: "Paused, {{duration}}, {{readings}}",
  },
  signal: {
    label: "Signal {{dbm}}, {{quality}}, on {{network}}",
    noFeed: "No feed",
    noFeedLabel: "No current signal reading",
  },
  map: {
    label: "Live heatmap",
    enlarge: "Enlarge the live map",
    shrink: "Shrink the live map",
    empty: "Your map fills in as you walk",
  },
  points: {
    label_one: "point",
    label_other: "points",
    checking: "Starting",
    depth: "Depth sensor",
    cameraOnly: "Camera only",
    limitTitle: "Point limit reached",
    limitMessage:
      "This scan holds {{count, grouped}} points and takes no more. Readings and your trail are still being recorded.",
  },
  photo: {
    count_one: "{{count}} photo",
    count_other: "{{count}} photos",
    limit: "A scan holds up to {{count}} photos.",
    failed: "The camera could not take that photo. Please try again.",
  },
  noPosition: "Wavewalk has lost track of where you are. Try again in a moment.",
  noWifiMarked: "Marked: no Wi-Fi here",
  paused: {
    user: { title: "Paused", message: "Nothing is being recorded. Tap Resume to go on." },
    background: {
      title: "Paused while you were away",
      message: "Point the camera at a place you have scanned, then tap Resume.",
    },
    cameraUnavailable: {
      title: "Paused: the camera was interrupted",
      message:
        "A call, another app or split view used the camera. Resume once the picture is back.",
    },
    networkChanged: {
      title: "Paused: the network changed",
      message: "The scan goes on with the next reading of a network that it counts.",
    },
    storeyChanged: {
      title: "Back on your floor",
      message: "Tap Resume to go on with this heatmap.",
    },
    writeFailed: {
      title: "Paused: the scan could not be stored",
      message: "Nothing is lost yet. Free some storage, then tap Resume or Stop to try again.",
    },
  },
  ended: {
    worldFrameLost: {
      title: "Your place could not be found again",
      message: "More readings would not line up with this map. Save it as it is, or discard it.",
    },
    readingLimit: {
      title: "This scan is full",
      message: "A scan holds up to {{readingCount, grouped}} readings. Save it and start another.",
    },
    areaLimit: {
      title: "This map is full",
      message: "A map covers up to {{area}}. Save it and start another.",
    },
  },
  storey: {
    title: "You changed floors",
    message: "A heatmap covers one floor. Go back to resume, or save it and start a new scan.",
    heatmap: "New heatmap",
    scan3d: "3D Scan",
  },
  naming: {
    title: "Name this scan",
    saveAndContinue: "Save and continue",
    saved: "“{{name}}” is saved.",
    duration: "Time",
    readings: "Readings",
    photos: "Photos",
    points: "Points",
  },
  leave: {
    title: "Leave this scan?",
    message: "A camera scan cannot be continued later. Save what you have, or discard it.",
    save: "Save scan",
    stay: "Keep scanning",
  },
  discard: {
    title: "Discard this scan?",
    message: "Its readings and photos will be deleted. This cannot be undone.",
  },
  empty: {
    title: "Nothing recorded yet",
    message: "Readings begin once the camera has found the floor and the signal feed is running.",
    leave: "Leave",
  },
  tips: {
    title: "How to scan",
    done: "Got it",
    holdUp: {
      title: "Hold the phone up",
      message: "Keep it at chest height, tilted a little toward the floor.",
    },
    walkSlowly: {
      title: "Walk slowly",
      message: "One reading lands each second. Go into every corner that matters.",
    },
    oneFloor: {
      title: "Stay on one floor",
      message: "Each floor gets its own heatmap. Use 3D Scan for stairs.",
    },
    sweep: {
      title: "Sweep every surface",
      message: "Points appear within a few steps of you. Stairs and outdoors work too.",
    },
    texture: {
      title: "Give the camera detail",
      message: "Without a depth sensor, bare walls and dark rooms give few points.",
    },
    aimAtGround: {
      title: "Point at the ground",
      message: "Aim a few steps ahead. Walls and shrubs are left out.",
    },
    lanes: {
      title: "Walk in lanes",
      message: "Go up and down as if mowing. Ground that you miss stays open.",
    },
    photos: {
      title: "Take photos as you go",
      message: "Each one is pinned where you stand and goes into the report.",
    },
  },
} as const;
