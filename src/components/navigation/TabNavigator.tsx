import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "~/hooks/useWindowLayout";
import { useTheme } from "~/theme/ThemeProvider";

import { SIDE_RAIL_WIDTH, SideRail } from "./SideRail";
import { TabBar } from "./TabBar";
import { TabContentOffsetContext } from "./TabContentOffset";
import { TAB_NAMES, type TabName } from "./TabItem";

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const hasRail = isWide || isShort;
  // The rail or the bar covers one inset, so the screens beside it must not pad for it again.
  const screenInsets = hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasRail ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ children }) => (
        <TabContentOffsetContext value={hasRail ? SIDE_RAIL_WIDTH + insets.left : 0}>
          <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
        </TabContentOffsetContext>
      )}
      tabBar={({ state, navigation }) => {
        const Navigation = hasRail ? SideRail : TabBar;
        return (
          <Navigation
            selectedTab={state.routeNames[state.index] as TabName}
            onSelect={(tab) => navigation.navigate(tab)}
          />
        );
      }}
    >
      {TAB_NAMES.map((tab) => (
        <Tabs.Screen key={tab} name={tab} />
      ))}
    </Tabs>
  );
}
