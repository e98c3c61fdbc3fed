import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";
import { createTerrainMesh } from "~/lib/terrain/terrainMesh";

import { packColumn, unpackColumn, type PackedColumn } from "./packedColumn";
import type { PageModel } from "./pageDocument";

/** For x, y, z and dBm. Heights are finer, because contour lines magnify their error. */
const SCALE_BY_COMPONENT = [100, 200, 100, 1];

export interface PackedModel extends Omit<PageModel, "points" | "facings" | "shades" | "surface"> {
  components: PackedColumn[];
  facings: PackedColumn;
  shades: PackedColumn;
  /** Null for a cloud. The triangles of a terrain follow from its points. */
  contourIntervalM: number | null;
}

export function packModel({ points, facings, shades, surface, ...rest }: PageModel): PackedModel {
  return {
    ...rest,
    components: SCALE_BY_COMPONENT.map((scale, component) => {
      const values: number[] = [];
      for (let offset = component; offset < points.length; offset += POINT_STRIDE)
        values.push(Math.round(points[offset]! * scale));
      return packColumn(values);
    }),
    facings: packColumn(Array.from(facings)),
    shades: packColumn(Array.from(shades)),
    contourIntervalM: surface?.contourIntervalM ?? null,
  };
}

export function unpackModel(packed: PackedModel): PageModel {
  const { components, facings, shades, contourIntervalM, ...rest } = packed;
  const points = new Float32Array(packed.pointCount * POINT_STRIDE);
  components.forEach((column, component) => {
    unpackColumn(column, SCALE_BY_COMPONENT[component]).forEach((value, index) => {
      points[index * POINT_STRIDE + component] = value;
    });
  });
  return {
    ...rest,
    points,
    facings: Uint8Array.from(unpackColumn(facings)),
    shades: Uint8Array.from(unpackColumn(shades)),
    surface:
      contourIntervalM === null
        ? null
        : { triangles: createTerrainMesh(points).triangles, contourIntervalM },
  };
}
