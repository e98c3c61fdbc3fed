/** Writes the app's fonts, cut to Latin text, as CSS for the PDF report and the web page. */
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const OUTPUT_PATH = "src/lib/export/fontFaces.generated.ts";

const FONTS = [
  { family: "Chakra Petch", weight: 600, file: "chakra-petch/600SemiBold/ChakraPetch_600SemiBold" },
  { family: "Chakra Petch", weight: 700, file: "chakra-petch/700Bold/ChakraPetch_700Bold" },
  { family: "Sora", weight: 400, file: "sora/400Regular/Sora_400Regular" },
  { family: "Sora", weight: 600, file: "sora/600SemiBold/Sora_600SemiBold" },
];

/** Latin Extended-A ends here. Other scripts fall back to the system font. */
const LAST_LATIN_CODE_POINT = 0x17f;
const SYMBOLS = "–—‘’“”•…€−≤≥";

const requireFromRoot = createRequire(path.resolve("package.json"));
// The package has no type declarations.
const subsetFont = requireFromRoot("subset-font") as (
  font: Buffer,
  text: string,
  options: { targetFormat: "woff2"; noHinting: boolean },
) => Promise<Buffer>;

async function createFontFace({ family, weight, file }: (typeof FONTS)[number]): Promise<string> {
  const latinText = String.fromCodePoint(...Array(LAST_LATIN_CODE_POINT + 1).keys());
  const font = readFileSync(requireFromRoot.resolve(`@expo-google-fonts/${file}.ttf`));
  const subset = await subsetFont(font, latinText + SYMBOLS, {
    targetFormat: "woff2",
    noHinting: true,
  });
  const source = `url(data:font/woff2;base64,${subset.toString("base64")})`;
  return `@font-face{font-family:"${family}";font-weight:${weight};src:${source}}`;
}

async function main(): Promise<void> {
  let css = "";
  // The subsetter has one WebAssembly heap, so the fonts take turns.
  for (const font of FONTS) css += await createFontFace(font);
  writeFileSync(OUTPUT_PATH, `export const FONT_FACES_CSS: string = ${JSON.stringify(css)};\n`);
}

void main();
