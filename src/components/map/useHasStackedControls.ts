import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

const MIN_HEIGHT_WITH_CONTROLS_BELOW = 640;

/** Whether the map has so little height that `ViewportControls` stand beside it and not below it. */
export function useHasStackedControls(): boolean {
  const { height } = useWindowLayout();
  return useFold()?.orientation === "horizontal" || height < MIN_HEIGHT_WITH_CONTROLS_BELOW;
}
