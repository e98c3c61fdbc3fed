import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

import { Screen, ScrollScreen } from "./Screen";
import { useTabContentOffset } from "./TabContentOffset";

interface TwoPaneScreenProps {
  header: ReactNode;
  primaryPane: ReactNode;
  secondaryPane: ReactNode;
  /** Ends the secondary pane. It brings its own margins. */
  banner?: ReactNode;
}

function Pane({
  paddingBottom,
  children,
}: {
  paddingBottom: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow gap-4 px-5 pt-2" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}

/**
 * One column on a phone, two panes on a wider window, and split on the fold if there is one.
 * A change of layout remounts the panes, so the caller holds their state.
 */
export function TwoPaneScreen({
  header,
  primaryPane,
  secondaryPane,
  banner,
}: TwoPaneScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isMedium, isShort, isWide } = useWindowLayout();
  const fold = useFold();
  const tabContentOffset = useTabContentOffset();

  if (fold === null && !isMedium) {
    return (
      <ScrollScreen header={header} banner={banner}>
        <View className="gap-4">{primaryPane}</View>
        <View className="gap-4">{secondaryPane}</View>
      </ScrollScreen>
    );
  }

  const isStacked = fold?.orientation === "horizontal";
  const foldedPaneStyle =
    fold &&
    (isStacked
      ? { height: fold.offset - insets.top }
      : { width: fold.offset - tabContentOffset - insets.left });
  // The tab bar's New scan button rises over the bottom of the screen; the side rail has none.
  const paddingBottom = isWide || isShort ? Math.max(insets.bottom, 16) : 36;
  return (
    <Screen>
      <View
        className={mergeClasses("flex-1", !isStacked && "flex-row")}
        style={{ gap: fold?.thickness }}
      >
        <View style={foldedPaneStyle ?? { flex: 1 }}>
          {header}
          <Pane paddingBottom={isStacked ? 16 : paddingBottom}>{primaryPane}</Pane>
        </View>
        <View className={mergeClasses("flex-1 pt-3", !isStacked && "border-l border-border")}>
          <Pane paddingBottom={paddingBottom}>{secondaryPane}</Pane>
          {banner}
        </View>
      </View>
    </Screen>
  );
}
