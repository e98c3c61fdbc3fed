import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { refreshLibrary } from "~/hooks/queries";
import type { Services } from "~/services/services";
import { useServices } from "~/services/ServicesContext";

/** Runs a write to the projects or scans, and reloads their lists before `onSuccess`. */
export function useLibraryMutation<Result, Variables = void>(
  write: (services: Services, variables: Variables) => Promise<Result>,
  onSuccess: (result: Result, variables: Variables) => void,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) => write(services, variables),
    onSuccess: async (result, variables) => {
      await refreshLibrary();
      onSuccess(result, variables);
    },
  });
}
