export const viewer = {
  summary: {
    empty: "There are no readings yet, so there is nothing to judge.",
    verdict: { good: "Good coverage", partial: "Patchy coverage", poor: "Poor coverage" },
    withoutWeakAreas:
      "{{verdict}}: {{percent}} of the {{area}} surveyed reaches {{target}}, with no weak areas.",
    withWeakAreas_one:
      "{{verdict}}: {{percent}} of the {{area}} surveyed reaches {{target}}, with one weak area.",
    withWeakAreas_other:
      "{{verdict}}: {{percent}} of the {{area}} surveyed reaches {{target}}, with {{count}} weak areas.",
    unmeasured: "Rooms that were not entered are not measured.",
    offWifi: "The phone was off Wi-Fi for part of this scan, so coverage may be worse than shown.",
  },
  weakArea: {
    title: "Weak area {{number}}",
    detail: "{{area}}, down to {{worst}}",
    noSignal: "{{area}} with no Wi-Fi",
    partlyNoSignal: "{{area}}, down to {{worst}} and partly no Wi-Fi",
    wired: "Put a wired access point in the middle of this area.",
    mesh: "Or put a mesh node {{distance}} from there, where the signal is still strong.",
    noMesh: "No spot nearby has enough signal to feed a mesh node.",
  },
} as const;
