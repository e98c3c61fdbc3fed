import type { ImageImporter } from "~/services/imageImporter";

export function createDeviceImageImporter(): ImageImporter {
  return {} as ImageImporter;
}
