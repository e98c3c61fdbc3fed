import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ScanContent } from "~/lib/database/records";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import { useServices } from "~/services/ServicesContext";

/** A file is never changed in place, so the paths identify the model. */
export function useScanModel(content: ScanContent): UseQueryResult<ScanModel> {
  const { fileStorage } = useServices();
  const chunkPaths = content.pointCloudChunks.map((chunk) => chunk.fileUri);
  return useQuery({
    queryKey: ["scanModel", content.scan.id, chunkPaths, content.terrainMesh?.fileUri],
    queryFn: () => loadScanModel(fileStorage, content),
    gcTime: 0,
    structuralSharing: false,
  });
}
