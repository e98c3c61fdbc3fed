import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

const SIDE_COLUMN_WIDTH = 400;
const NARROW_MAX_WIDTH = 372;
const MAX_SIDE_COLUMN_SHARE = 0.56;

/** In a window of less height, the controls take as little of it as they can. */
const COMPACT_MAX_HEIGHT = 640;

export type PanelDensity = "compact" | "regular" | "roomy";

interface SurveyLayoutProps {
  header: ReactNode;
  map: ReactNode;
  /** Shown only where a tall side column has room for it. */
  details: ReactNode;
  renderPanel: (density: PanelDensity) => ReactNode;
}

/**
 * Puts the controls below the map, or beside it in a landscape window, and splits on a fold. The map
 * keeps its index in the tree in every layout, so that it keeps its zoom.
 */
export function SurveyLayout({
  header,
  map,
  details,
  renderPanel,
}: SurveyLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, isShort, isWide } = useWindowLayout();
  const fold = useFold();
  const isSideBySide = fold
    ? fold.orientation === "vertical"
    : isShort || (isWide && width > height);
  const isRoomy = height >= COMPACT_MAX_HEIGHT && (isSideBySide || fold !== null);
  const isCompact = height < COMPACT_MAX_HEIGHT && !isSideBySide;
  // On a foldable the map gets its half to itself.
  const isHeaderWithPanel = isSideBySide || fold !== null;
  const paddingBottom = Math.max(insets.bottom, 10);

  const foldEnd = fold ? fold.offset + fold.thickness : 0;
  const sideStyle = {
    width: fold
      ? width - insets.right - foldEnd
      : Math.min(SIDE_COLUMN_WIDTH, width * MAX_SIDE_COLUMN_SHARE),
    marginLeft: fold?.thickness,
  };
  const bottomStyle = fold
    ? { height: height - foldEnd, marginTop: fold.thickness }
    : { maxHeight: height / 2 };

  return (
    <Screen hasGrid>
      <View className={mergeClasses("flex-1", isSideBySide && "flex-row")}>
        {!isHeaderWithPanel && header}
        <View className="flex-1" style={{ paddingBottom: isSideBySide ? insets.bottom : 0 }}>
          {map}
        </View>
        <View className="justify-between" style={isSideBySide ? sideStyle : bottomStyle}>
          {isHeaderWithPanel && <View className="pb-1">{header}</View>}
          {isSideBySide && isRoomy && (
            <ScrollView className="flex-1" contentContainerClassName="gap-3 px-5 py-3">
              {details}
            </ScrollView>
          )}
          <View
            className={mergeClasses(
              "shrink overflow-hidden border border-border bg-surface",
              isSideBySide ? "mx-5 rounded-lg" : "grow rounded-t-xl border-b-0",
            )}
            style={isSideBySide ? { marginBottom: paddingBottom } : undefined}
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={{ paddingBottom: isSideBySide ? 10 : paddingBottom }}
            >
              <View
                className={mergeClasses(
                  "w-full max-w-[560px] self-center pt-3",
                  isSideBySide || width < NARROW_MAX_WIDTH ? "px-3" : "px-5",
                )}
              >
                {renderPanel(isRoomy ? "roomy" : isCompact ? "compact" : "regular")}
              </View>
            </ScrollView>
          </View>
        </View>
      </View>
    </Screen>
  );
}
