/** ThemeProvider sets one variable per color of src/theme/colors.ts. */
const referenceColor = (name) => `rgb(var(--${name}) / <alpha-value>)`;

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/control-panel/*.tsx`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: {
        background: referenceColor("background"),
        surface: referenceColor("surface"),
        "surface-raised": referenceColor("surfaceRaised"),
        "surface-pressed": referenceColor("surfacePressed"),
        border: referenceColor("border"),
        "border-strong": referenceColor("borderStrong"),
        shadow: referenceColor("shadow"),
        foreground: referenceColor("text"),
        secondary: referenceColor("textSecondary"),
        tertiary: referenceColor("textTertiary"),
        primary: referenceColor("primary"),
        "primary-strong": referenceColor("primaryStrong"),
        "primary-dark": referenceColor("primaryDark"),
        "on-primary": referenceColor("onPrimary"),
        success: referenceColor("success"),
        warning: referenceColor("warning"),
        danger: referenceColor("danger"),
        pro: referenceColor("pro"),
      },
      // React Native cannot select a weight within a custom family, so each weight is a family.
      fontFamily: {
        display: ["ChakraPetch_600SemiBold"],
        "display-bold": ["ChakraPetch_700Bold"],
        body: ["Sora_400Regular"],
        "body-bold": ["Sora_600SemiBold"],
      },
      borderRadius: { sm: "10px", md: "16px", lg: "22px", xl: "30px" },
    },
  },
};
