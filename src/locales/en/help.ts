export const help = {
  overline: "Help",
  tips: {
    title: "Tips",
    description: "How to walk, read dBm and place a router",
    walking: {
      heading: "How to walk",
      pace: {
        title: "Go at half your usual pace",
        message:
          "A phone measures about once a second, and some refresh only every three. On a floor plan, stand still for a moment before you tap.",
      },
      spacing: {
        title: "A reading every 2 to 3 m",
        message:
          "That is three or four steps. Enter every room and go into the corners: a room that you skip is not measured.",
      },
      realism: {
        title: "Survey the place as it is used",
        message:
          "Close the doors that are usually closed. Hold the phone in front of your chest, because your own body weakens the signal.",
      },
      camera: {
        title: "Give the camera something to see",
        message:
          "Turn the lights on and point it ahead and slightly down. Bare walls, mirrors and fast turns make it lose its place.",
      },
    },
    dbm: {
      heading: "What the number means",
      message:
        "Signal strength is measured in dBm. The number is negative, and nearer to zero is stronger. Every 3 dB lower is half the power.",
      atLeast: "{{dbm}} or more",
      below: "below {{dbm}}",
      caveat:
        "Phones read a few dB apart, so compare surveys from the same phone. A strong signal can still be slow on a crowded channel or a slow internet line: the speed test shows that.",
    },
    placement: {
      heading: "Where a router goes",
      cornerCaption: "In a corner",
      centerCaption: "In the middle",
      central: {
        title: "Central, high and in the open",
        message:
          "A shelf in the middle of the home beats the floor or a cupboard. Keep it clear of the TV, the microwave, mirrors and fish tanks.",
      },
      walls: {
        title: "Count walls, not distance",
        message:
          "A plasterboard wall costs little. Brick, concrete, tiles and floor heating can each cost as much as tripling the distance.",
      },
      mesh: {
        title: "A mesh node goes before the dead zone",
        message:
          "It can only repeat what it hears, so put it where the map still shows −60 dBm or better. A wired access point goes inside the weak area.",
      },
      repeat: {
        title: "Check the change",
        message:
          "After you move anything, choose Survey again on the floor plan and compare the coverage.",
      },
    },
  },
  privacy: {
    title: "Privacy",
    description: "What stays on this phone: everything",
    heading: "Your surveys stay with you",
    message: "Wavewalk has no account, no cloud and no tracking.",
    storage: {
      title: "Stored only on this phone",
      message:
        "Surveys, plans and photos are left out of iCloud and Google backups. They leave the phone only in a file that you share yourself.",
    },
    position: {
      title: "No geographic position",
      message:
        "Readings are placed in meters from where you started, or on your plan. Location access is used only to show the network's name.",
    },
    images: {
      title: "Images lose their metadata",
      message:
        "Plans and photos are saved without the place, time and camera details that the original carried. The camera view is never recorded.",
    },
    network: {
      title: "Two connections, no others",
      message:
        "The app contacts the speed-test server when you run a test, and the app store about the Pro purchase.",
    },
    ads: {
      title: "Ads are built in",
      message:
        "The free plan's ads ship with the app. They are not personalized, and nobody learns that you saw one.",
    },
    exports: {
      title: "What an export contains",
      message:
        "Exports and backups include network names, access-point addresses, plans and photos. Share them with people that you trust.",
    },
  },
  permissions: {
    title: "Permissions",
    description: "What Wavewalk may use, and why",
    camera: {
      title: "Camera",
      message:
        "Follows your walk in Heatmap, Quick Scan, 3D Scan and Terrain, and photographs plans and places. Floor Plans and the live tools work without it.",
    },
    location: {
      title: "Location",
      message:
        "The system tells an app the Wi-Fi network's name only with this on. Wavewalk never reads your position. Without it, the network shows as “Unknown”.",
    },
    status: { granted: "On", denied: "Off", blocked: "Off", undetermined: "Not asked yet" },
    allow: "Allow",
    allowLabel: "Allow {{name}}",
    settingsLabel: "Open settings for {{name}}",
    otherHeading: "Nothing to turn on",
    photos: {
      title: "Photos and files",
      message: "You pick each plan in the system's own picker, and Wavewalk sees only that one.",
    },
    motion: {
      title: "Motion",
      message: "Tells you when the phone swings too fast during a camera scan. It is not stored.",
    },
    localNetwork: {
      title: "Local network",
      message: "An iPhone asks for this only if you enter a speed-test server on your own network.",
    },
  },
} as const;
