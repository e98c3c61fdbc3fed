import { createStore, type StoreApi } from "zustand/vanilla";

import type { Fold, WindowFold } from "~/services/windowFold";

export interface FakeWindowFold extends WindowFold {
  controls: StoreApi<{ fold: Fold | null }>;
}

export function createFakeWindowFold(): FakeWindowFold {
  const controls: FakeWindowFold["controls"] = createStore(() => ({ fold: null }));
  return {
    controls,
    subscribe(listener) {
      listener(controls.getState().fold);
      return controls.subscribe(({ fold }) => listener(fold));
    },
  };
}
