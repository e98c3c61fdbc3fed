import type { ShareSheet } from "~/services/shareSheet";

export function createBrowserShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
