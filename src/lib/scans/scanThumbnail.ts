import { z } from "zod";

import type { ColorSettings } from "~/lib/database/records";
import type { MapDescription } from "~/lib/map/mapDescription";

const MAX_TRAIL_POINT_COUNT = 400;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const rectSchema = pointSchema.extend({ width: z.number(), height: z.number() });

const mapThumbnailSchema = z.object({
  kind: z.literal("map"),
  bounds: rectSchema,
  plan: z.object({ imagePath: z.string(), bounds: rectSchema, rotationDeg: z.number() }).nullable(),
  raster: z.object({ imageUri: z.string(), bounds: rectSchema, opacity: z.number() }).nullable(),
  trailSegments: z.array(z.array(pointSchema)),
});

export const scanThumbnailSchema = z.discriminatedUnion("kind", [
  mapThumbnailSchema,
  z.object({ kind: z.literal("image"), imageUri: z.string() }),
  z.object({ kind: z.literal("empty") }),
]);

export type ScanThumbnail = z.infer<typeof scanThumbnailSchema>;
type MapThumbnail = z.infer<typeof mapThumbnailSchema>;

/** Keeps the parts of a map that are legible at thumbnail size. */
export function toMapThumbnail({
  bounds,
  plan,
  raster,
  trailSegments,
}: MapDescription): ScanThumbnail {
  if (plan === null && raster === null) return { kind: "empty" };
  const pointCount = trailSegments.reduce((total, segment) => total + segment.length, 0);
  const stride = Math.ceil(pointCount / MAX_TRAIL_POINT_COUNT);
  const thinnedSegments = trailSegments.map((segment) =>
    segment.filter((_, index) => index % stride === 0),
  );
  return { kind: "map", bounds, plan, raster, trailSegments: thinnedSegments };
}

export function describeMapThumbnail(
  thumbnail: MapThumbnail,
  colorSettings: ColorSettings,
): MapDescription {
  return {
    ...thumbnail,
    colorSettings,
    noSignalRegion: [],
    readings: [],
    accessPoints: [],
    noSignalMarkers: [],
    photos: [],
    dimensionBounds: null,
    filter: null,
  };
}
