import { useEffect, useState } from "preact/hooks";

import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { buildScanMap } from "~/lib/map/buildScanMap";
import type { StoreyContent } from "~/lib/point-cloud/storeys";

import { openedDocument } from "../pageFile";

/** Returns the statistics of each storey, lowest first. The list is empty while they are computed. */
export function useStoreyStatistics(storeys: readonly StoreyContent[]): MapStatistics[] {
  const [statistics, setStatistics] = useState<MapStatistics[]>([]);
  useEffect(() => {
    const options = { targetDbm: openedDocument.targetDbm };
    void Promise.all(storeys.map(({ content }) => buildScanMap(content, options))).then((maps) =>
      setStatistics(maps.map((map) => map.statistics)),
    );
  }, [storeys]);
  return statistics;
}
