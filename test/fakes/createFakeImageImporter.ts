import type { ImageImporter } from "~/services/imageImporter";
import type { FakeFileStorage } from "./createFakeFileStorage";

export function createFakeImageImporter(_fileStorage: FakeFileStorage): ImageImporter {
  return {} as ImageImporter;
}
