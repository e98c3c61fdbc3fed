import type { LayoutChangeEvent } from "react-native";

import { MAP_PADDING } from "~/components/map/ViewportControls";
import { useViewport, type Viewport } from "~/components/map/useViewport";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import type { Rect } from "~/lib/geometry/types";
import type { Padding } from "~/lib/viewport/transform";

const MIN_HEIGHT_WITH_OVERLAYS = 150;
const MIN_HEIGHT_CLEAR_OF_CONTROLS = 380;
const HINT_HEIGHT = 52;
const MIN_PADDING = 10;

export interface EditorViewport extends Viewport {
  /** False when the keyboard leaves no room for hints, handles and zoom controls. */
  hasOverlays: boolean;
}

function getPadding(height: number): Padding {
  if (height < MIN_HEIGHT_WITH_OVERLAYS) return MIN_PADDING;
  const bottom = height < MIN_HEIGHT_CLEAR_OF_CONTROLS ? MIN_PADDING : MAP_PADDING.bottom;
  return { ...MAP_PADDING, top: HINT_HEIGHT, bottom };
}

/** A viewport whose padding gives way to the content as the view gets shorter. */
export function useEditorViewport(bounds: Rect, maxScale?: number): EditorViewport {
  const [size, handleSizeLayout] = useLayoutSize();
  const height = size?.height ?? 0;
  const viewport = useViewport(bounds, { padding: getPadding(height), maxScale });

  function handleLayout(event: LayoutChangeEvent): void {
    handleSizeLayout(event);
    viewport.handleLayout(event);
  }

  return { ...viewport, handleLayout, hasOverlays: height >= MIN_HEIGHT_WITH_OVERLAYS };
}
