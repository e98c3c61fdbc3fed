import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocales } from "expo-localization";

import { updateSettings, type Settings } from "~/lib/settings/settings";
import type { UnitSystem } from "~/lib/units/format";
import { useServices } from "~/services/ServicesContext";

import { createSettingsQuery, SETTINGS_KEY } from "./queries";
import { queryClient } from "./queryClient";

export function useSettings(): Settings {
  const { database } = useServices();
  const { data: settings } = useQuery(createSettingsQuery(database));
  if (settings === undefined) throw new Error("useSettings was called before the settings loaded.");
  return settings;
}

/** The change shows at once, and is reverted with a message if it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onMutate: (changes) => {
      queryClient.setQueryData<Settings>(
        SETTINGS_KEY,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  }).mutate;
}

export function useUnitSystem(): UnitSystem {
  const [locale] = useLocales();
  return useSettings().unitSystem ?? (locale.measurementSystem === "us" ? "imperial" : "metric");
}
