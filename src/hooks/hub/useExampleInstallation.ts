import { useQuery } from "@tanstack/react-query";
import { Asset } from "expo-asset";

import { refreshLibrary } from "~/hooks/queries";
import { useSettings } from "~/hooks/useSettings";
import { installExamples } from "~/lib/examples/installExamples";
import type { Services } from "~/services/services";
import { useServices } from "~/services/ServicesContext";

/** Returns false after a failure, which leaves the app usable. The next launch tries again. */
async function installBundledExamples(services: Services): Promise<boolean> {
  try {
    const archive = Asset.fromModule(require("../../../assets/examples/examples.zip"));
    const { localUri } = await archive.downloadAsync();
    await installExamples(services, localUri!);
  } catch (error) {
    console.warn("Cannot install the examples.", error);
    return false;
  }
  await refreshLibrary();
  return true;
}

/** Installs the examples behind the first screen. Returns whether that is under way. */
export function useExampleInstallation(): boolean {
  const services = useServices();
  const { hasInstalledExamples } = useSettings();
  return useQuery({
    queryKey: ["exampleInstallation"],
    queryFn: () => installBundledExamples(services),
    enabled: !hasInstalledExamples,
    staleTime: "static",
  }).isLoading;
}
