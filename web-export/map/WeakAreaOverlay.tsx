import type { VNode } from "preact";

import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { toScreenPoint, toScreenRect, type ViewTransform } from "~/lib/viewport/transform";

import { SuggestionMarker } from "../findings/weakAreas";
import { t } from "../i18n";
import { Pin } from "../ui/overlays";

interface WeakAreaOverlayProps {
  weakArea: WeakArea;
  transform: ViewTransform;
}

/** The outline of a weak area. Each suggestion's label lies on the side away from the other. */
export function WeakAreaOverlay({ weakArea, transform }: WeakAreaOverlayProps): VNode {
  const { bounds, wiredPosition, meshPosition } = weakArea;
  const outline = { ...toScreenRect(transform, bounds), rx: 6 };
  const isMeshAbove = meshPosition === null || meshPosition.y < wiredPosition.y;
  const suggestions = [
    { kind: "wired", position: wiredPosition, isLabelAbove: !isMeshAbove },
    { kind: "mesh", position: meshPosition, isLabelAbove: isMeshAbove },
  ] as const;

  return (
    <>
      <svg className="layer">
        <rect className="weak-halo" {...outline} />
        <rect className="weak-outline" {...outline} />
      </svg>
      {suggestions.map(
        ({ kind, position, isLabelAbove }) =>
          position && (
            <Pin key={kind} position={toScreenPoint(transform, position)}>
              <SuggestionMarker kind={kind} />
              <span className={`label suggestion-label ${kind}`} data-above={isLabelAbove}>
                {t(`viewer:weakArea.${kind}Label`)}
              </span>
            </Pin>
          ),
      )}
    </>
  );
}
