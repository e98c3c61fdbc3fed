/** Draws the app icon, Android's adaptive layers and the splash images into assets/. */
import { COLORS } from "~/theme/colors";

import { launchBrowser } from "../test/browser/support/launchBrowser";

const SIZE_PX = 1024;

/** Three signal arcs over a trail of steps that leads to their source, in a 100 by 100 box. */
function drawLogo(arcColors: readonly string[], trailColor: string, scale: number): string {
  const arcs = [20, 35, 50].map((radius, index) => {
    const offset = radius * Math.SQRT1_2;
    return `<path d="M${50 - offset} ${62 - offset}A${radius} ${radius} 0 0 1 ${50 + offset} ${62 - offset}" stroke="${arcColors[index]}"/>`;
  });
  const steps = [
    [50, 61, 7],
    [41, 75.5, 4.2],
    [53.5, 82.5, 3.3],
    [45.5, 91, 2.4],
  ].map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${trailColor}"/>`);
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <g fill="none" stroke-width="8.5" stroke-linecap="round">${arcs.join("")}</g>${steps.join("")}
  </g>`;
}

const DARK_ARC_COLORS = [COLORS.dark.primary, "#7FD069", "#F4DC55"];
const LIGHT_ARC_COLORS = [COLORS.light.primary, "#17A67C", "#E8A317"];

const ICON_BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0.56" r="0.7">
    <stop stop-color="#12384A"/><stop offset="1" stop-color="${COLORS.dark.background}"/>
  </radialGradient>
  <pattern id="grid" width="12.5" height="12.5" patternUnits="userSpaceOnUse">
    <path d="M12.5 0H0V12.5" fill="none" stroke="${COLORS.dark.primary}" stroke-opacity="0.14" stroke-width="0.5"/>
  </pattern>
  <rect width="100" height="100" fill="url(#glow)"/><rect width="100" height="100" fill="url(#grid)"/>`;

/** Android masks adaptive layers and the splash icon to a circle of about 61% of the image. */
const MASKED_SCALE = 0.56;

const IMAGES = {
  icon: ICON_BACKGROUND + drawLogo(DARK_ARC_COLORS, COLORS.dark.text, 0.8),
  "adaptive-icon": drawLogo(DARK_ARC_COLORS, COLORS.dark.text, MASKED_SCALE),
  "monochrome-icon": drawLogo(["#FFF", "#FFF", "#FFF"], "#FFF", MASKED_SCALE),
  "splash-dark": drawLogo(DARK_ARC_COLORS, COLORS.dark.text, 0.8),
  "splash-light": drawLogo(LIGHT_ARC_COLORS, COLORS.light.text, 0.8),
};

async function renderIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, markup] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

void renderIcons();
