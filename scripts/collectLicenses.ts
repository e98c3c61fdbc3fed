/** Writes the license of each of the app's dependencies to the module that Settings shows. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_PATH = "src/components/settings/packageLicenses.generated.ts";

interface Manifest {
  name: string;
  version: string;
  license: string;
  homepage?: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")) as Manifest;
}

/** License files are wrapped for a terminal; a phone wraps each paragraph itself. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

const packageLicenses = Object.keys(readManifest(".").dependencies).map((packageName) => {
  const directory = path.join("node_modules", packageName);
  const { name, version, license, homepage } = readManifest(directory);
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[sc]e/i.test(fileName));
  const texts = fileNames.map((fileName) => readFileSync(path.join(directory, fileName), "utf8"));
  return {
    name,
    version,
    license,
    text: unwrapParagraphs(texts.join("\n\n") || `${license}\n\n${homepage ?? ""}`),
  };
});

writeFileSync(OUTPUT_PATH, `export const PACKAGE_LICENSES = ${JSON.stringify(packageLicenses)};\n`);
