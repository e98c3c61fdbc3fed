import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { clamp } from "~/lib/geometry/math";
import { mergeClasses } from "~/theme/mergeClasses";

import { UnfinishedBanner } from "./UnfinishedBanner";
import { ViewerHeader, type ViewerHeaderProps } from "./ViewerHeader";
import { DockedPanel, FullPanel, type ViewerPanelProps } from "./ViewerPanel";

const PANEL_MARGIN = 12;
const HEADER_HEIGHT = 64;
const MIN_WIDTH_WITH_SIDE_PANEL = 840;
const MIN_WIDTH_WITH_TWO_COLUMNS = 600;
const MIN_HEIGHT_WITH_SUMMARY = 700;
const SIDE_PANEL_WIDTH = { share: 0.42, min: 280, max: 380 };
const EXPANDED_HEIGHT_SHARE = 0.56;

interface ViewerLayoutProps extends ViewerHeaderProps {
  /** Null gives the whole screen to `children`. */
  panel: ViewerPanelProps | null;
  /** The map or the 3D view. It stays mounted when the layout changes. */
  children: ReactNode;
}

/** The frame of every viewer: the header, and the panel below or beside the content. */
export function ViewerLayout({ panel, children, ...headerProps }: ViewerLayoutProps): ReactElement {
  const { scan, isEmbedded } = headerProps;
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();
  const windowFold = useFold();
  const [measuredSize, handleLayout] = useLayoutSize();
  const { width, height } = measuredSize ?? windowLayout;

  // The hub splits itself on the fold, so an embedded viewer lies on one half.
  const fold = isEmbedded ? null : windowFold;
  const isBeside = fold
    ? fold.orientation === "vertical"
    : windowLayout.isShort || (width >= MIN_WIDTH_WITH_SIDE_PANEL && width > height);
  const isDocked = !isBeside && fold === null;
  const hasTwoColumns = width >= MIN_WIDTH_WITH_TWO_COLUMNS;
  const isBottomSheet = isDocked && !hasTwoColumns && !isEmbedded;
  const isCompact = height < MIN_HEIGHT_WITH_SUMMARY;
  const bottomInset = Math.max(insets.bottom, PANEL_MARGIN);

  function getFrameSize(): ViewStyle {
    if (fold?.orientation === "vertical") {
      return {
        width: windowLayout.width - insets.right - fold.offset,
        paddingLeft: fold.thickness,
      };
    }
    if (fold) return { height: windowLayout.height - fold.offset, paddingTop: fold.thickness };
    const { share, min, max } = SIDE_PANEL_WIDTH;
    if (isBeside) return { width: clamp(width * share, min, max) + 2 * PANEL_MARGIN };
    // A map above the details would be too small to read on a short screen, so they replace it.
    if (isCompact && panel?.isExpanded && !panel.replacement)
      return { height: height - HEADER_HEIGHT };
    return { maxHeight: height * EXPANDED_HEIGHT_SHARE };
  }

  const stackedArrangement = isCompact ? "controlsOnly" : "stacked";
  return (
    <Screen hasGrid>
      <View className={mergeClasses("flex-1", isBeside && "flex-row")} onLayout={handleLayout}>
        <View
          className="flex-1 overflow-hidden"
          style={{ paddingBottom: isBeside || !panel ? insets.bottom : 0 }}
        >
          <ViewerHeader {...headerProps} />
          {scan.state !== "saved" && <UnfinishedBanner scan={scan} />}
          {children}
        </View>
        {panel && (
          <View style={getFrameSize()}>
            <View
              className={mergeClasses(
                "shrink grow overflow-hidden border border-border bg-surface",
                isBottomSheet ? "rounded-t-xl border-b-0" : "mx-3 rounded-lg",
                !isDocked && "mt-2 basis-0",
              )}
              style={
                isBottomSheet
                  ? { paddingBottom: bottomInset }
                  : { marginBottom: bottomInset, paddingBottom: isDocked ? PANEL_MARGIN : 0 }
              }
            >
              {isDocked ? (
                <DockedPanel
                  {...panel}
                  arrangement={hasTwoColumns ? "sideBySide" : stackedArrangement}
                />
              ) : (
                <FullPanel {...panel} />
              )}
            </View>
          </View>
        )}
      </View>
    </Screen>
  );
}
