import { useQuery } from "@tanstack/react-query";

import { useSettings } from "~/hooks/useSettings";
import type { ScanContent } from "~/lib/database/records";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { buildScanMap } from "~/lib/map/buildScanMap";
import { splitByStorey } from "~/lib/point-cloud/storeys";

/** Returns the statistics of each storey, lowest first, or null while they are computed. */
export function useStoreyStatistics(content: ScanContent): MapStatistics[] | null {
  const { targetDbm } = useSettings();
  const { id, revision } = content.scan;
  const { data } = useQuery({
    queryKey: ["storeyStatistics", id, revision, targetDbm],
    queryFn: async ({ signal }) => {
      const statistics: MapStatistics[] = [];
      for (const storey of splitByStorey(content)) {
        const options = { targetDbm, signal, display: { visibleLayers: [] } };
        statistics.push((await buildScanMap(storey.content, options)).statistics);
      }
      return statistics;
    },
    gcTime: 0,
  });
  return data ?? null;
}
