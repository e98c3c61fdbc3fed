import { useEffect, useId, useState, type ReactElement } from "react";
import Svg, { Defs, G, Image, Mask, Rect } from "react-native-svg";

import type { Size } from "~/lib/geometry/types";
import type { MapPlan, MapRaster } from "~/lib/map/mapDescription";
import { toScreenRect, type ViewTransform } from "~/lib/viewport/transform";

import { MAP_COLORS } from "./mapColors";

/** Android reports no load event for an image that is already in its memory cache. */
const REPLACE_TIMEOUT_MS = 250;

interface RasterMask {
  plan: MapPlan;
  uri: string;
  onLoad?: () => void;
}

interface RasterImageProps {
  raster: MapRaster;
  transform: ViewTransform;
  size: Size;
  /** Hides the raster where the plan is dark. */
  mask?: RasterMask;
  onLoad?: () => void;
}

/** The heatmap at full opacity. A new image loads late, so the previous one stays below until then. */
export function RasterImage({
  raster,
  transform,
  size,
  mask,
  onLoad,
}: RasterImageProps): ReactElement {
  const maskId = useId();
  const [loadedRaster, setLoadedRaster] = useState(raster);
  useEffect(() => {
    const timer = setTimeout(() => setLoadedRaster(raster), REPLACE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [raster]);

  function handleLoad(): void {
    setLoadedRaster(raster);
    onLoad?.();
  }

  const rasters = loadedRaster.imageUri === raster.imageUri ? [raster] : [loadedRaster, raster];
  const planRect = mask && toScreenRect(transform, mask.plan.bounds);
  return (
    <Svg {...size}>
      {mask && planRect && (
        <Defs>
          <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
            <Rect {...size} fill={MAP_COLORS.paper} />
            <G transform={`rotate(${mask.plan.rotationDeg} ${planRect.x} ${planRect.y})`}>
              <Image
                {...planRect}
                href={mask.uri}
                opacity={mask.plan.opacity}
                preserveAspectRatio="none"
                onLoad={mask.onLoad}
              />
            </G>
          </Mask>
        </Defs>
      )}
      <G mask={mask && `url(#${maskId})`}>
        {rasters.map((entry) => (
          // On iOS an image element leaks its bitmap when `href` changes, so each URI gets its own.
          <Image
            key={entry.imageUri}
            {...toScreenRect(transform, entry.bounds)}
            href={entry.imageUri}
            preserveAspectRatio="none"
            onLoad={entry === raster ? handleLoad : undefined}
          />
        ))}
      </G>
    </Svg>
  );
}
