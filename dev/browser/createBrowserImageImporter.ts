import type { ImageImporter } from "~/services/imageImporter";

export function createBrowserImageImporter(): ImageImporter {
  return {} as ImageImporter;
}
