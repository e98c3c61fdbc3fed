import { readFileSync } from "node:fs";

import { createTestServices } from "./createTestServices";

export const EXAMPLES_URI = "file:///bundle/examples.zip";

/** The services of a first launch, with the bundled archive at EXAMPLES_URI. */
export async function createFirstLaunchServices() {
  const services = await createTestServices({ settings: { hasInstalledExamples: false } });
  const bytes = new Uint8Array(readFileSync("assets/examples/examples.zip"));
  services.fileStorage.externalFiles.set(EXAMPLES_URI, bytes);
  return services;
}
