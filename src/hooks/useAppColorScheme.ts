import { useQuery } from "@tanstack/react-query";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { useServices } from "~/services/ServicesContext";
import { COLORS, type ColorScheme } from "~/theme/colors";

import { createSettingsQuery } from "./queries";

/** Resolves the appearance setting. It follows the system until startup has loaded the settings. */
export function useAppColorScheme(): ColorScheme {
  const { database } = useServices();
  const { data: appearance = "system" } = useQuery({
    ...createSettingsQuery(database),
    enabled: false,
    select: (settings) => settings.appearance,
  });
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  // Pickers, the share sheet, scroll indicators and Android's navigation bar follow this.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  // The window's own color shows at the edges during a rotation.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background);
  }, [scheme]);

  return scheme;
}
