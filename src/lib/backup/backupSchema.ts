/** Version 1 of the records inside a backup. docs/backup.md describes the format. */
import { z } from "zod";

import {
  LAYER_IDS,
  SCAN_MODES,
  SCAN_STATES,
  type Project,
  type ScanContent,
  type SpeedResult,
} from "~/lib/database/records";
import { colorSettingsSchema } from "~/lib/settings/settings";

export const FORMAT_NAME = "wavewalk-backup";
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = "manifest.json";

export function getRecordsPath(scanId: string): string {
  return `records/${scanId}.json`;
}

/** A scan's id names its directory, so an id has no dot and no separator. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const time = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const coordinate = z.number().min(-1e6).max(1e6);
const position = { x: coordinate, y: coordinate, z: coordinate };
const timedPosition = { scanId: id, t: time, ...position };

const projectSchema = z.object({
  id,
  name: z.string(),
  createdAt: time,
  isExample: z.boolean(),
  clientName: z.string(),
  reportNotes: z.string(),
}) satisfies z.ZodType<Project>;

const speedResultSchema = z.object({
  id,
  at: time,
  downMbps: z.number(),
  upMbps: z.number(),
  latencyMs: z.number(),
  ssid: z.string().nullable(),
  isMobileData: z.boolean(),
}) satisfies z.ZodType<SpeedResult>;

export const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = formatSchema.extend({
  createdAt: time,
  projects: z.array(projectSchema),
  speedResults: z.array(speedResultSchema),
  scanIds: z.array(id),
  /** Every other entry of the archive, by path. `sha256` is Base64. */
  entries: z.record(z.string(), z.object({ byteCount: z.int().min(0), sha256: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const scanContentSchema = z.object({
  scan: colorSettingsSchema.extend({
    id,
    projectId: id,
    mode: z.enum(SCAN_MODES),
    name: z.string(),
    createdAt: time,
    updatedAt: time,
    state: z.enum(SCAN_STATES),
    isExample: z.boolean(),
    wasOffWifi: z.boolean(),
    revision: z.int(),
    heatmapOpacity: z.number(),
    visibleLayers: z.array(z.enum(LAYER_IDS)),
    filterApId: id.nullable(),
  }),
  floorPlan: z
    .object({
      id,
      scanId: id,
      imageUri: z.string(),
      widthPx: z.int().positive(),
      heightPx: z.int().positive(),
      metersPerPx: z.number().positive(),
      refLineJson: z.string(),
      originX: coordinate,
      originY: coordinate,
      rotationDeg: z.number(),
    })
    .nullable(),
  accessPoints: z.array(
    z.object({
      id,
      floorPlanId: id,
      number: z.int(),
      name: z.string(),
      x: coordinate,
      y: coordinate,
      bssids: z.array(z.string()),
      ssid: z.string().nullable(),
    }),
  ),
  readings: z.array(
    z.object({
      id,
      ...timedPosition,
      dbm: z.int().min(-120).max(-1),
      ssid: z.string().nullable(),
      bssid: z.string().nullable(),
      apId: id.nullable(),
    }),
  ),
  noSignalMarkers: z.array(z.object({ id, ...timedPosition })),
  trailPoints: z.array(z.object({ ...timedPosition, segmentIndex: z.int() })),
  photos: z.array(z.object({ id, ...timedPosition, uri: z.string() })),
  pointCloudChunks: z.array(
    z.object({ scanId: id, index: z.int(), fileUri: z.string(), pointCount: z.int().min(0) }),
  ),
  terrainMesh: z.object({ scanId: id, fileUri: z.string() }).nullable(),
}) satisfies z.ZodType<ScanContent>;
