export const quickScan = {
  status: "Quick Scan · not saved",
  clear: "Clear and start over",
  legend: "Color scale from {{min}} to {{max}}",
  styleLabel: "Style",
  style: {
    lava: { name: "Lava", caption: "Walk to pour. Weak spots crust over." },
    orbs: { name: "Orbs", caption: "Bigger orbs mean a stronger signal." },
    balls: { name: "Balls", caption: "The stronger the signal, the higher they go." },
  },
  gate: {
    overline: "Augmented reality",
    loading: "Getting ready",
    allowCamera: "Allow camera",
    useFloorPlan: "Use a floor plan",
    otherToolsWork: "Floor Plans, the live signal and the speed test work without the camera.",
    permission: {
      header: "Camera access",
      title: "See your Wi-Fi as you walk",
      message: "Your phone will ask whether Wavewalk may use the camera.",
      tracking: "The camera follows your steps, so each reading lands in the right place.",
      noVideo: "No video is recorded. A photo is kept only when you take one.",
      onDevice: "Your scans stay on this phone.",
    },
    arCore: {
      header: "Before you start",
      title: "Google’s AR service follows your walk",
      message:
        "Wavewalk keeps your scans on this phone. The AR service itself sends usage and diagnostic data to Google.",
      disclosure:
        "This application runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy.",
      storeLink: "About ARCore",
      policyLink: "Privacy Policy",
    },
    install: {
      header: "One more step",
      title: "Install Google Play Services for AR",
      message:
        "This phone needs Google’s free AR service, or a newer version of it. Come back here once it is installed.",
      action: "Install",
      failed: "The install did not start. Check your connection and Google Play, then try again.",
    },
    cameraDenied: {
      header: "Camera access",
      title: "The camera is turned off for Wavewalk",
      message:
        "Heatmap, Quick Scan, 3D Scan and Terrain need it to follow your walk. Allow camera access to use them.",
    },
    unsupported: {
      header: "Not available",
      title: "This device can’t run AR",
      message:
        "Heatmap, Quick Scan, 3D Scan and Terrain need a rear camera and AR support. You can map the same rooms on a floor plan.",
    },
  },
  cameraFailed: {
    title: "The camera stopped",
    message: "Close any other app that is using the camera, then try again.",
  },
  hint: {
    initializing: {
      title: "Finding the floor",
      message: "Move the phone slowly from side to side.",
    },
    excessiveMotion: { title: "Moving too fast", message: "Slow down until tracking is back." },
    insufficientFeatures: {
      title: "Not enough detail",
      message: "Point at furniture or a patterned floor, not a bare wall.",
    },
    insufficientLight: { title: "Too dark to track", message: "Turn on a light or open a blind." },
    relocalizing: {
      title: "Finding your place again",
      message: "Go back to where you were and look the same way.",
    },
    cameraUnavailable: {
      title: "The camera is in use",
      message: "A call or another app has it. End the call, or use Wavewalk full screen.",
    },
    swinging: { title: "Turn more slowly", message: "Quick swings blur the camera." },
    walkingTooFast: {
      title: "Walk a little slower",
      message: "The signal is measured once a second.",
    },
    pointingDown: { title: "Raise the phone", message: "Aim at the floor a few steps ahead." },
    pointingUp: { title: "Lower the phone", message: "Aim at the floor a few steps ahead." },
  },
} as const;
