import type { ReactElement, ReactNode } from "react";
import Svg from "react-native-svg";

import type { Size } from "~/lib/geometry/types";
import type { ViewTransform } from "~/lib/viewport/transform";

import type { Viewport } from "./useViewport";

/** Points drawn beyond each edge for a pan to reveal. Android allocates a bitmap of the full size. */
const OVERSCAN = 96;

interface VectorCanvasProps {
  viewport: Viewport;
  /** Returns SVG elements. `transform` maps content to the canvas, whose extent is `size`. */
  children: (transform: ViewTransform, size: Size) => ReactNode;
}

/** An SVG slightly larger than the view, for the `vectors` of a `ZoomableView`. */
export function VectorCanvas({ viewport, children }: VectorCanvasProps): ReactElement {
  const { scale, x, y } = viewport.transform;
  const width = viewport.limits.size.width + 2 * OVERSCAN;
  const height = viewport.limits.size.height + 2 * OVERSCAN;
  return (
    <Svg
      width={width}
      height={height}
      style={{ position: "absolute", left: -OVERSCAN, top: -OVERSCAN }}
    >
      {children({ scale, x: x + OVERSCAN, y: y + OVERSCAN }, { width, height })}
    </Svg>
  );
}
