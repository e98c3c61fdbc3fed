/** Minifies the script and styles of web-export/ into the module that `buildWebPage` inlines. */
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { buildSync, type BuildOptions } from "esbuild";

import { MAP_COLORS } from "../src/components/map/mapColors";
import { COLORS } from "../src/theme/colors";
import { ICON_NAMES } from "../web-export/ui/iconNames";

const OUTPUT_PATH = "src/lib/export/web-page/pageBundle.generated.ts";
const ICONS_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const BROWSER_TARGETS = ["chrome111", "firefox121", "safari16.4"];

// The package has no type declarations.
const subsetFont = createRequire(path.resolve("package.json"))("subset-font") as (
  font: Buffer,
  text: string,
  options: { targetFormat: "woff2" },
) => Promise<Buffer>;

function buildBundle(entryPoint: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [entryPoint],
    target: BROWSER_TARGETS,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0]!.text.trim();
}

/** Writes `textSecondary` as `--text-secondary`. */
function formatColorProperties(colors: Record<string, string>, prefix = ""): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${prefix}${name.replace(/[A-Z]/g, "-$&").toLowerCase()}:${color}`)
    .join(";");
}

function buildThemeCss(): string {
  const lightRule = `:root{${formatColorProperties(COLORS.light)};${formatColorProperties(MAP_COLORS, "map-")}}`;
  const darkRule = `:root{${formatColorProperties(COLORS.dark)}}`;
  return `${lightRule}@media (prefers-color-scheme:dark){${darkRule}}`;
}

/** Embeds the app's icon font, cut to ICON_NAMES, with one class for each icon. */
async function buildIconCss(): Promise<string> {
  const codePointByName = JSON.parse(
    readFileSync(`${ICONS_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, "utf8"),
  ) as Record<(typeof ICON_NAMES)[number], number>;
  const subset = await subsetFont(
    readFileSync(`${ICONS_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...ICON_NAMES.map((name) => codePointByName[name])),
    { targetFormat: "woff2" },
  );
  const source = `url(data:font/woff2;base64,${subset.toString("base64")})`;
  const rules = ICON_NAMES.map(
    (name) => `.icon-${name}:before{content:"\\${codePointByName[name].toString(16)}"}`,
  );
  return `@font-face{font-family:Icons;src:${source}}${rules.join("")}`;
}

async function main(): Promise<void> {
  const script = buildBundle("web-export/main.tsx", {
    format: "iife",
    // The page shares the app's map and camera hooks, which need only what Preact's hooks provide.
    alias: { react: "preact/hooks" },
  });
  const styles =
    buildThemeCss() + (await buildIconCss()) + buildBundle("web-export/styles/index.css");
  writeFileSync(
    OUTPUT_PATH,
    `export const PAGE_SCRIPT: string = ${JSON.stringify(script)};\n` +
      `export const PAGE_STYLES: string = ${JSON.stringify(styles)};\n`,
  );
}

void main();
