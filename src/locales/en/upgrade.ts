export const upgrade = {
  overline: "Wavewalk Pro",
  title: {
    general: "Survey without limits",
    project: "The free plan holds {{cap}} project",
    floorplan: "The free plan holds {{cap}} floor plans",
    heatmap: "The free plan holds {{cap}} heatmaps",
    scan3d: "The free plan holds {{cap}} 3D scans",
    terrain: "The free plan holds {{cap}} terrain maps",
    pdf: "Sharing the report needs Pro",
    csv: "The full CSV needs Pro",
    watermark: "Pro removes the watermark",
    webEditing: "Editable web pages need Pro",
  },
  capMessage: "Everything you have saved stays yours. Delete one to make room, or go Pro.",
  message: "One purchase, yours for good. No subscription and no account.",
  benefits: {
    unlimited: {
      title: "Unlimited projects and scans",
      description: "Every site, floor and garden",
    },
    reports: { title: "Full PDF reports and CSV", description: "Ready to hand to a client" },
    webEditing: { title: "Editable web pages", description: "Adjust a floor plan in any browser" },
    noAds: { title: "No ads, no watermark", description: "Clean screens and clean images" },
  },
  buy: "Get Pro",
  buyWithPrice: "Get Pro · {{price}} once",
  restore: "Restore purchase",
  status: {
    working: {
      title: "Waiting for the store",
      message: "Confirm the purchase if your phone asks.",
    },
    timedOut: {
      title: "The store is taking too long",
      message: "If the purchase still goes through, Pro unlocks by itself. You never pay twice.",
    },
    cancelled: { title: "Cancelled", message: "You have not been charged." },
    pending: {
      title: "Waiting for approval",
      message: "Pro unlocks by itself once the payment is approved. You can close this.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message:
        "This store account has not bought Pro. Check that you are signed in to the one you used.",
    },
  },
  refused: {
    title: "The purchase did not go through",
    unreachable: "The store could not be reached. Check your connection and try again.",
    notAllowed: "Purchases are turned off or unavailable for this phone or store account.",
    productUnavailable: "Pro is not on sale in your store right now.",
    unverified: "The store could not verify the purchase. Try Restore purchase.",
    storeError: "The store reported a problem. Please try again later.",
  },
  success: {
    title: "You have Pro",
    heading: "Everything is unlocked",
    message: "No limits, no ads and no watermark. Thank you for supporting Wavewalk.",
  },
  ad: {
    marker: "Ad",
    close: "Close the ad",
    bannerLabel: "Ad: {{title}}",
    interstitialWait: "Your scan starts after this ad",
    rewardedWait: "Watch to the end to drop the watermark from one image",
    interstitialDone: "Your scan is ready",
    rewardedDone: "Your next image has no watermark",
    countdown: "{{seconds}} s",
    countdownLabel: "Time left in the ad",
    seePro: "See Pro",
    proReports: {
      overline: "Wavewalk Pro",
      title: "Hand over a real report",
      message: "Coverage, weak areas and a map for every access point, in one PDF.",
      banner: "Client-ready PDF reports with Pro",
    },
    proUnlimited: {
      overline: "Wavewalk Pro",
      title: "Map every floor",
      message: "Unlimited projects and scans with no ads. Pay once and keep it.",
      banner: "Unlimited scans, no ads. Pay once.",
    },
    routerTip: {
      overline: "Survey tip",
      title: "Put the router in the middle",
      message: "High up and in the open, it reaches more rooms than from a cupboard in the corner.",
      banner: "A router works best high and central",
    },
    walkingTip: {
      overline: "Survey tip",
      title: "Walk into every corner",
      message:
        "Dead zones hide along outside walls. Go slowly, and close doors as you usually would.",
      banner: "Dead zones hide in corners. Walk there.",
    },
  },
} as const;
