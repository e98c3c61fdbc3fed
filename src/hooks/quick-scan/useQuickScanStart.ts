import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { registerQuickScanStart } from "~/lib/quick-scan/registerQuickScanStart";
import { useServices } from "~/services/ServicesContext";

/** Registers one start per mount. Returns true once the scan may begin, also after a failure. */
export function useQuickScanStart(): boolean {
  const { database, ads } = useServices();
  const { mutate, isSuccess, isError } = useMutation({
    mutationFn: () => registerQuickScanStart(database, ads),
  });
  useEffect(() => mutate(), [mutate]);
  return isSuccess || isError;
}
