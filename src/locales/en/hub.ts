export const hub = {
  defaultProjectName: "My place",
  sections: {
    floorplan: "Floor plans",
    heatmap: "Heatmaps",
    scan3d: "3D scans",
    terrain: "Terrain maps",
  },
  cap: {
    floorplan: "{{used}}/{{cap}} floor plans",
    heatmap: "{{used}}/{{cap}} heatmaps",
    scan3d: "{{used}}/{{cap}} 3D scans",
    terrain: "{{used}}/{{cap}} terrain maps",
    unlimited: "Unlimited",
  },
  stats: {
    scans_one: "Scan",
    scans_other: "Scans",
    readings_one: "Reading",
    readings_other: "Readings",
    covered: "Covered",
    coveredArea: "COVERED\nof {{area}}",
  },
  card: {
    covered: "{{percent}} covered",
    unfinished: "Unfinished",
    simulated: "Simulated",
    today: "Today",
    yesterday: "Yesterday",
    options: "Options for {{name}}",
  },
  empty: {
    title: "Find your dead zones",
    projectTitle: "Nothing surveyed here yet",
    message: "Walk with the camera or tap on a floor plan, and watch your Wi-Fi appear.",
    action: "Start a scan",
  },
  detailPlaceholder: {
    title: "Your map appears here",
    message: "Choose a survey, or start a new scan.",
  },
  linkNotice: {
    title: "One step before you survey",
    message: "Connect the signal feed.",
  },
  backupNotice: {
    title: "Your surveys are only on this phone",
    message:
      "Nothing goes to a cloud, not even with the phone's own backup. Make a backup file to keep a copy.",
    action: "Back up",
    dismiss: "Got it",
  },
  project: {
    overline: "Project",
    create: "New project",
    createAction: "Create",
    placeholder: "Home, office or client site",
    options: "Project options",
    rename: "Rename project",
    report: "Export project report",
    reportDescription: "All its scans in one PDF",
    delete: "Delete project",
    deleteTitle: "Delete “{{name}}”?",
    deleteMessage_zero: "This project has no scans.",
    deleteMessage_one:
      "Its scan is deleted too, with every reading and photo. This cannot be undone.",
    deleteMessage_other:
      "Its {{count}} scans are deleted too, with every reading and photo. This cannot be undone.",
  },
  scan: {
    rename: "Rename",
    continue: "Continue survey",
    surveyAgain: "Survey again",
    surveyAgainDescription: "Same plan and access points, no readings",
    surveyAgainSuffix: "({{date}})",
    duplicate: "Duplicate",
    duplicateSuffix: "copy",
    duplicated: "Duplicated as “{{name}}”",
    move: "Move to another project",
    moveTitle: "Move to",
    moved: "Moved to “{{name}}”",
    delete: "Delete",
    deleteTitle: "Delete “{{name}}”?",
    deleteMessage: "Its readings and photos are deleted with it. This cannot be undone.",
  },
  unfinished: {
    overline: "Unfinished scan",
    planMessage: "It was left before it was saved. Every reading is still here.",
    cameraMessage:
      "It was interrupted. Every reading is still here, but the camera cannot pick up where it stopped.",
    beforeNewScan: "Decide what happens to it before you start another.",
    save: "Save as it is",
  },
  launcher: {
    overline: "New scan",
    title: "How do you want to map it?",
    floorplan: "Import a plan and tap where you stand. No camera needed.",
    heatmap: "Walk with the camera and watch it fill in.",
    quickScan: "See the signal on the floor. Saves nothing.",
    scan3d: "Rooms and stairs as a point cloud.",
    terrain: "Gardens, yards and sloping ground.",
    unavailable: "Unavailable",
    unsupported: {
      title: "This phone cannot track a walk",
      message:
        "The camera modes need AR support and a rear camera. Floor Plans and the live tools work as usual.",
    },
    cameraDenied: {
      title: "Camera access is off",
      message:
        "Turn it on to use the camera modes. Floor Plans and the live tools work without it.",
    },
  },
} as const;
