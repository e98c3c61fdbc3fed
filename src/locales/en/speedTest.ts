export const speedTest = {
  overline: "Speed test",
  title: "How fast is it?",
  run: "Run test",
  runAgain: "Run again",
  cancel: "Cancel test",
  progress: "Test progress",
  gaugeLabel: "{{phase}} {{value}} Mbps. {{caption}}",
  phase: { latency: "Latency", download: "Download", upload: "Upload" },
  figure: { downMbps: "DOWN Mbps", upMbps: "UP Mbps", latencyMs: "LATENCY ms" },
  caption: { idle: "Takes 20 seconds", running: "Measuring", failed: "No result" },
  rating: {
    household: "Plenty for everyone",
    ultraHd: "Fine for 4K video",
    hd: "Fine for HD video",
    browsing: "Fine for browsing",
    slow: "Slow for most things",
  },
  offline: {
    title: "No internet",
    message: "Connect to Wi-Fi or mobile data to run a speed test.",
  },
  noServer: {
    title: "Choose a server to test against",
    message: "Enter the address of a speed-test server, on the internet or on your own network.",
    action: "Add server",
  },
  failedTitle: "The test failed",
  failure: {
    timeout: "The server took too long to answer. Move closer to the router and try again.",
    unreachable:
      "The server could not be reached. Check its address, and whether this network needs you to sign in.",
    errorStatus:
      "The server answered with error {{httpStatus}}. Check its address, or try again later.",
    captivePortal:
      "A web page answered instead of the test file. If this network needs you to sign in, do that in your browser. Otherwise check the address.",
    invalidServer:
      "That address is not a speed-test file. It must be 1 MB or larger, on a server that can send parts of it.",
  },
  mobileData: {
    name: "Mobile data",
    title: "Test on mobile data?",
    message:
      "This phone is using mobile data, not Wi-Fi. A test uses about 100 MB at 50 Mbps, and over 1 GB on the fastest networks.",
    confirm: "Run anyway",
  },
  server: {
    title: "Speed-test server",
    label: "Address of the test file",
    placeholder: "http://192.168.1.20:8787/test.bin",
    hint: "A server on your own network measures the Wi-Fi alone, without your internet line.",
    malformed: "Enter a full address that starts with http:// or https://.",
    submit: "Check and save",
    useDefault: "Use the default server",
    saved: "Server saved",
  },
  history: {
    title: "History",
    resultCount_one: "{{count, grouped}} test",
    resultCount_other: "{{count, grouped}} tests",
    rowLabel:
      "{{date}} on {{network}}: download {{down}} Mbps, upload {{up}} Mbps, latency {{latency}} ms",
    deleteLabel: "Delete the result of {{date}}",
    deleted: "Result deleted",
    showOlder: "Show older results",
    emptyTitle: "No tests yet",
    emptyMessage: "Run one next to the router and one where it feels slow, then compare them here.",
  },
} as const;
