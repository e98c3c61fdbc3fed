import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { MapDescription } from "~/lib/map/mapDescription";
import { useServices } from "~/services/ServicesContext";

import type { MapImageName } from "./MapImages";

/** Android reports no load event for an SVG image that is already in its memory cache. */
const LOAD_TIMEOUT_MS = 2500;
/** An image reports its load before the frame that draws it. */
const DRAW_DELAY_MS = 100;

interface SnapshotImages {
  maskUri?: string;
  onImageLoad?: (name: MapImageName) => void;
}

/**
 * Returns props for `MapImages`, and calls `onReady` once its images are drawn. A snapshot may be
 * drawn without the compositor and its blend modes, so the plan is inlined as the heatmap's mask.
 * Does nothing without `onReady`.
 */
export function useSnapshotImages(
  { plan, raster }: MapDescription,
  onReady: (() => void) | undefined,
): SnapshotImages {
  const { fileStorage } = useServices();
  const isEnabled = onReady !== undefined;
  const maskPath = isEnabled && raster ? plan?.imagePath : undefined;
  const { data: maskUri, isLoading } = useQuery({
    queryKey: ["planDataUri", maskPath],
    queryFn: maskPath
      ? async () => {
          const mimeType = maskPath.endsWith(".png") ? "image/png" : "image/jpeg";
          return `data:${mimeType};base64,${await fileStorage.readBase64(maskPath)}`;
        }
      : skipToken,
    gcTime: 0,
  });

  const [loadedImages, setLoadedImages] = useState({ plan: false, raster: false, mask: false });
  const isLoaded =
    (!plan || loadedImages.plan) &&
    (!raster || loadedImages.raster) &&
    (!maskUri || loadedImages.mask);

  const hasReported = useRef(false);
  const reportReady = useEffectEvent(() => {
    if (!hasReported.current) onReady?.();
    hasReported.current = true;
  });
  useEffect(() => {
    if (!isEnabled || isLoading) return;
    const timer = setTimeout(() => reportReady(), isLoaded ? DRAW_DELAY_MS : LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, isLoading, isLoaded]);

  if (!isEnabled) return {};
  return {
    maskUri,
    onImageLoad: (name) => setLoadedImages((state) => ({ ...state, [name]: true })),
  };
}
