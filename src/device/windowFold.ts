import { createStore } from "zustand/vanilla";

import type { Fold, WindowFold } from "~/services/windowFold";

import { WindowFoldEmitter, type FoldBounds } from "../../modules/window-fold";

function toFold({ x, y, width, height }: FoldBounds): Fold {
  return height > width
    ? { orientation: "vertical", offset: x, thickness: width }
    : { orientation: "horizontal", offset: y, thickness: height };
}

export function createDeviceWindowFold(): WindowFold {
  const store = createStore<{ fold: Fold | null }>(() => ({ fold: null }));
  let isObserving = false;

  return {
    subscribe(listener) {
      // The native observer needs the window, which exists once the first screen subscribes.
      if (!isObserving) {
        isObserving = true;
        WindowFoldEmitter.addListener("onFoldsChanged", ({ folds: [bounds] }) =>
          store.setState({ fold: bounds ? toFold(bounds) : null }),
        );
      }
      listener(store.getState().fold);
      return store.subscribe(({ fold }) => listener(fold));
    },
  };
}
