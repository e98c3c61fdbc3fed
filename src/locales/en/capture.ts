export const capture = {
  signal: {
    label: "Signal {{dbm}}, {{quality}}, on {{network}}",
    noFeed: "No feed",
    noFeedLabel: "No current signal reading",
  },
} as const;
