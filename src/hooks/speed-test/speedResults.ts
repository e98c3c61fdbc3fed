import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryClient } from "~/hooks/queryClient";
import { deleteRecords, insertRecords, selectRecords } from "~/lib/database/recordQueries";
import type { SpeedResult } from "~/lib/database/records";
import { useServices } from "~/services/ServicesContext";

const SPEED_RESULTS_KEY = ["speedResults"] as const;

function refreshSpeedResults(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SPEED_RESULTS_KEY });
}

/** Newest first. */
export function useSpeedResults(): UseQueryResult<SpeedResult[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: SPEED_RESULTS_KEY,
    queryFn: () => selectRecords(database, "speedResults", "ORDER BY at DESC"),
  });
}

export function useAddSpeedResult(): (result: SpeedResult) => void {
  const { database } = useServices();
  return useMutation({
    mutationFn: (result: SpeedResult) => insertRecords(database, "speedResults", [result]),
    onSuccess: refreshSpeedResults,
  }).mutate;
}

export function useDeleteSpeedResult(
  onDeleted: (result: SpeedResult) => void,
): (result: SpeedResult) => void {
  const { database } = useServices();
  return useMutation({
    mutationFn: (result: SpeedResult) => deleteRecords(database, "speedResults", [result.id]),
    onSuccess: async (_data, result) => {
      await refreshSpeedResults();
      onDeleted(result);
    },
  }).mutate;
}
