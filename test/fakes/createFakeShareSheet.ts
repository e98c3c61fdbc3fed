import type { ShareSheet } from "~/services/shareSheet";
import type { FakeFileStorage } from "./createFakeFileStorage";

export function createFakeShareSheet(_fileStorage: FakeFileStorage): ShareSheet {
  return {} as ShareSheet;
}
