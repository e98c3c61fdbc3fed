import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { checkServer } from "~/lib/speed-test/checkServer";
import { toSpeedTestError, type SpeedTestError } from "~/lib/speed-test/SpeedTestError";
import { useServices } from "~/services/ServicesContext";

interface ServerCheck {
  isChecking: boolean;
  error: SpeedTestError | null;
  startCheck: (url: string, onValid: () => void) => void;
  /** Aborts a running check and clears the error. */
  resetCheck: () => void;
}

export function useServerCheck(): ServerCheck {
  const { crypto } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const { isPending, error, mutate, reset } = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (url: string) => {
      controllerRef.current = new AbortController();
      return checkServer({ url, signal: controllerRef.current.signal }, crypto);
    },
  });

  return {
    isChecking: isPending,
    error: error && toSpeedTestError(error),
    startCheck: (url, onValid) => mutate(url, { onSuccess: onValid }),
    resetCheck() {
      reset();
      controllerRef.current?.abort();
    },
  };
}
