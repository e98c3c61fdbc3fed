/** Exports the production entry point for iOS and Android, and checks what the bundles contain. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "output/phone-bundles";
const PLATFORMS = ["ios", "android"];
const NON_PRODUCTION_MODULE_PATTERN =
  /^\/?(dev|test|benchmarks|scripts)\/|^\/?src\/.*\.test\.tsx?$/;

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as { sources: string[] })
          .sources,
    )
    .map((source) => source.replace(process.cwd(), ""));
}

// The Hermes compiler is published for x64 Linux only.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ],
  { stdio: ["ignore", "ignore", "inherit"] },
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  assert.ok(
    modules.some((module) => module.endsWith("src/device/createDeviceServices.ts")),
    `The ${platform} bundle lacks the device services.`,
  );
  assert.deepEqual(
    modules.filter((module) => NON_PRODUCTION_MODULE_PATTERN.test(module)),
    [],
    `The ${platform} bundle contains development modules.`,
  );
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`);
}
