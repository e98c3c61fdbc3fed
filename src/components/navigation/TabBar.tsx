import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SlidingIndicator } from "~/components/ui/SlidingIndicator";
import { useLayoutSize } from "~/hooks/useLayoutSize";

import { NewScanButton } from "./NewScanButton";
import { TabItem, type TabSelectionProps } from "./TabItem";

/** Null is the gap under the raised button. */
const SLOTS = ["index", "signal", null, "speed", "settings"] as const;

export function TabBar(props: TabSelectionProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  // The button lies inside this view's bounds, because Android ignores touches outside a parent.
  return (
    <View pointerEvents="box-none" className="-mt-4 pt-4">
      <View
        className="rounded-t-xl border border-b-0 border-border bg-surface pt-2"
        style={{
          paddingBottom: Math.max(insets.bottom, 8),
          paddingLeft: insets.left + 6,
          paddingRight: insets.right + 6,
        }}
      >
        <View role="tablist" className="flex-row" onLayout={handleLayout}>
          {size && (
            <SlidingIndicator
              selectedIndex={SLOTS.indexOf(props.selectedTab)}
              itemWidth={size.width / SLOTS.length}
              className="rounded-md"
            />
          )}
          {SLOTS.map((tab) =>
            tab === null ? (
              <View key="gap" className="flex-1" />
            ) : (
              <TabItem key={tab} tab={tab} className="flex-1" {...props} />
            ),
          )}
        </View>
      </View>
      <View className="absolute top-0 self-center">
        <NewScanButton />
      </View>
    </View>
  );
}
