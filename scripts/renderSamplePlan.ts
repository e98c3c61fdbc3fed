/** Usage: npx tsx scripts/renderSamplePlan.ts. Writes assets/examples/sample-plan.png. */
import { readFileSync } from "node:fs";

import { SAMPLE_PLAN } from "./sample-plan/samplePlan";
import { launchBrowser } from "../test/browser/support/launchBrowser";
import { FURNITURE, OPENINGS } from "./sample-plan/fittings";
import { placeSymbol } from "./sample-plan/symbols";

const OUTPUT_PATH = "assets/examples/sample-plan.png";
const FONT_PATH = require.resolve("@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf");
const INK_COLOR = "#1C1C1C";

const { widthPx, heightPx, metersPerPx, referenceLine, buildingBounds, walls, rooms } = SAMPLE_PLAN;

const STYLES = `
  @font-face { font-family: Sora; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")}) }
  body { margin: 0 }
  svg { display: block; will-change: transform }
  text { font: 23px Sora; fill: ${INK_COLOR}; text-anchor: middle; letter-spacing: 1px }
  .wall, .leaf, .window, .dimension { stroke: ${INK_COLOR} }
  .fittings { fill: white; stroke: #777; stroke-width: 0.018 }
  .leaf { stroke-width: 0.04 }
  .rug { stroke: #AAA; stroke-dasharray: 0.06 0.05 }
  .dimension { stroke-width: 2 }`;

function drawWalls(): string {
  const paths = walls.map(
    ({ start, end, thicknessM }) =>
      `<path class="wall" d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke-width="${thicknessM}"/>`,
  );
  return paths.join("");
}

function drawFittings(symbols: string[]): string {
  return `<g class="fittings">${placeSymbol(symbols.join(""), buildingBounds.x, buildingBounds.y)}</g>`;
}

function drawRoomNames(): string {
  const labels = rooms.map(
    ({ name, labelPosition: { x, y } }) =>
      `<text x="${x / metersPerPx}" y="${y / metersPerPx + 7}">${name.toUpperCase()}</text>`,
  );
  return labels.join("");
}

function drawDimension(): string {
  const { start, end, lengthM } = referenceLine;
  const ticks = [start, end].map(({ x, y }) => `M${x} ${y - 16}v56M${x - 9} ${y + 9}l18 -18`);
  return `<path class="dimension" d="M${start.x - 16} ${start.y}H${end.x + 16}${ticks.join("")}"/>
    <text x="${(start.x + end.x) / 2}" y="${start.y - 12}" style="font-size: 30px">${lengthM.toFixed(2)} m</text>`;
}

async function main(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: widthPx, height: heightPx } });
  await page.setContent(`<style>${STYLES}</style>
    <svg width="${widthPx}" height="${heightPx}">
      <g transform="scale(${1 / metersPerPx})">
        ${drawFittings(FURNITURE)}${drawWalls()}${drawFittings(OPENINGS)}
      </g>
      ${drawRoomNames()}${drawDimension()}
    </svg>`);
  await page.evaluate("document.fonts.ready");
  await page.screenshot({ path: OUTPUT_PATH });
  await browser.close();
}

void main();
