/** The text inside the exported web page. It also uses `common`, `viewer`, `map` and `cloud`. */
export const webPage = {
  noScript:
    "This Wi-Fi survey is interactive, and a file preview cannot show it. Open it in a web browser such as Chrome, Safari, Edge or Firefox.",
  footer: "Made with Wavewalk. This page works offline and sends nothing anywhere.",
  mapHint: "Drag or use the arrow keys to move. Scroll, pinch or press + and − to zoom.",
  modelHint: "Drag to turn. Scroll or pinch to zoom. Drag with Shift or two fingers to move.",
  layersLabel: "Layers",
  notes: "Notes",
  accessPoints: "Access points",
  editedReadings: "Readings were moved or deleted on this page after the survey.",
  filter: {
    all: "All access points",
    only: "Only {{name}}",
    option: "{{number}} · {{name}}",
    active: "Filter on: only readings taken on {{name}} are shown and counted.",
  },
  ruler: { hint: "Drag either end of the ruler" },
  photo: { previous: "Previous photo", next: "Next photo" },
  thinned:
    "To stay small, this page holds {{shown, grouped}} of the {{captured, grouped}} points, evenly spaced. Dimensions and coverage come from the whole scan.",
  emptyModel: "This scan has nothing to show in 3D.",
  editor: {
    edit: "Edit",
    saveCopy: "Save a copy",
    status: {
      unchanged: "No edits yet",
      unsaved: "Edits not saved yet",
      saved: "Copy sent to your downloads",
      saveFailed: "The copy could not be saved. Please try again.",
    },
    hint: "Select an access point or a reading on the plan to change it.",
    readingHint: "Drag it on the plan to move it.",
    accessPointHint: "Drag it on the plan to move it. Deleting it keeps its readings.",
    title: "Title",
    notesPlaceholder: "What the reader should know about this survey",
    addAccessPoint: "Add access point",
    placeHint: "Choose its spot on the plan",
    accessPointName: "AP {{number}}",
    deleteAccessPoint: "Delete access point",
    deleteReading: "Delete reading",
    deselect: "Deselect",
  },
} as const;
