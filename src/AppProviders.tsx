import { PortalProvider } from "@gorhom/portal";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { RecoveryScreen } from "~/components/navigation/RecoveryScreen";
import { ToastHost } from "~/components/ui/ToastHost";
import { useIsAnySheetOpen } from "~/hooks/openSheets";
import { queryClient } from "~/hooks/queryClient";
import { useAppColorScheme } from "~/hooks/useAppColorScheme";
import { useStartup } from "~/hooks/useStartup";
import { i18n } from "~/locales/i18n";
import type { Services } from "~/services/services";
import { ServicesContext, useServices } from "~/services/ServicesContext";
import { ThemeProvider } from "~/theme/ThemeProvider";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <StartupGate>{children}</StartupGate>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until storage and fonts are ready. */
function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { isPending, error, refetch } = useStartup(useServices());
  const scheme = useAppColorScheme();
  const isAnySheetOpen = useIsAnySheetOpen();

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <PortalProvider>
        <View aria-hidden={isAnySheetOpen} collapsable={false} className="flex-1 bg-background">
          {error ? <RecoveryScreen error={error} retry={refetch} /> : children}
        </View>
      </PortalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
