export const connection = {
  overline: "Connection",
  title: "Wi-Fi signal",
  noReading: "No reading",
  gaugeLabel: "Signal {{dbm}}. {{meaning}}",
  speedTest: "Run a speed test",
  unlinked: {
    title: "No signal feed yet",
    message: "Link it once to see your Wi-Fi strength live and to start mapping.",
    action: "Set up the link",
  },
  hiddenName: "It needs location access. Wavewalk never reads where you are.",
  offWifi: {
    title: "Not on Wi-Fi",
    message: "Join a Wi-Fi network, or move closer to the router, to see its signal.",
  },
  graph: {
    title: "Last 60 seconds",
    start: "60 s ago",
    end: "Now",
    label: "Signal over the last 60 seconds, between {{weakest}} and {{strongest}}",
    empty: "No readings in the last minute",
    roaming: "Access point change",
  },
  summary: { weakestDbm: "Weakest", medianDbm: "Median", strongestDbm: "Strongest" },
} as const;
