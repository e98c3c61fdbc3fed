import type { AccessPoint, Project, ScanContent } from "~/lib/database/records";
import type { Point, Size } from "~/lib/geometry/types";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import type { MapDescription, MapRaster, MapReading } from "~/lib/map/mapDescription";

import type { ExportOptions } from "../exportOptions";
import type { Pin } from "../svg/mapSymbols";
import type { MapSvgContext } from "../svg/renderMapSvg";
import type { PaperName } from "./paper";

export const MAX_NOTES_LENGTH = 4000;

export interface AccessPointMap {
  accessPoint: AccessPoint;
  readings: readonly MapReading[];
  /** Has no raster in a large survey. */
  description: MapDescription;
}

/** A 2D map and its findings. A 3D scan has one per storey, every other scan just one. */
export interface ReportMap {
  /** Null if the scan has a single storey. */
  storeyNumber: number | null;
  content: ScanContent;
  description: MapDescription;
  statistics: MapStatistics;
  passFailRaster: MapRaster | null;
  accessPointMaps: AccessPointMap[];
}

export interface ModelFigure {
  viewName: "perspective" | "top";
  size: Size;
  imageUri: string;
  dimensionLines: { start: Point; end: Point; lengthM: number }[];
  /** SVG path data, empty if the layer is hidden. */
  trailPath: string;
  photoPins: Pin[];
}

/** The cloud or the terrain of a 3D mode. Lengths are meters. */
export interface ReportModel {
  box: { length: number; width: number; height: number };
  isDamaged: boolean;
  figures: ModelFigure[];
}

export interface ReportScan {
  content: ScanContent;
  maps: ReportMap[];
  model: ReportModel | null;
}

/** What takes time to compute. Editing the cover reuses it. */
export interface ReportData {
  isProjectReport: boolean;
  scans: ReportScan[];
  imageUriByPath: ReadonlyMap<string, string>;
}

export interface ReportOptions extends ExportOptions {
  project: Project;
  surveyorName: string;
  paperName: PaperName;
}

export interface ReportContext extends ReportOptions, MapSvgContext {
  /** The area inside a page's margins. */
  body: Size;
}
