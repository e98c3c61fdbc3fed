import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "~/theme/mergeClasses";

import { NewScanButton } from "./NewScanButton";
import { TAB_NAMES, TabItem, type TabSelectionProps } from "./TabItem";

/** Excludes the left inset. */
export const SIDE_RAIL_WIDTH = 88;

export function SideRail(props: TabSelectionProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center gap-3 border-r border-border bg-surface"
      style={{
        width: SIDE_RAIL_WIDTH + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + 12,
      }}
    >
      <NewScanButton />
      <View role="tablist" className="gap-1.5">
        {TAB_NAMES.map((tab) => (
          <TabItem
            key={tab}
            tab={tab}
            className={mergeClasses(
              "w-[74px] rounded-md border",
              tab === props.selectedTab ? "border-primary/70 bg-primary/15" : "border-transparent",
            )}
            {...props}
          />
        ))}
      </View>
    </View>
  );
}
