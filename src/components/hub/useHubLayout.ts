import type { ViewStyle } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

import { useTabContentOffset } from "~/components/navigation/TabContentOffset";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

const LIST_PANE_WIDTH = 380;
const MIN_LIST_PANE_WIDTH = 300;
const MIN_STACKED_PANE_HEIGHT = 300;

interface Pane {
  style: ViewStyle;
  /** Zero on the edge where the other pane lies. */
  insets: EdgeInsets;
}

interface HubLayout {
  /** Excludes the safe-area insets. */
  listWidth: number;
  isStacked: boolean;
  listPane: Pane;
  detailPane: Pane | null;
}

/** A wide or unfolded window also shows the selected scan, split on the fold if there is one. */
export function useHubLayout(): HubLayout {
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isShort } = useWindowLayout();
  const fold = useFold();
  const listStart = useTabContentOffset() + insets.left;
  const fullWidth = width - listStart - insets.right;

  function createSideBySideLayout(listWidth: number, hingeWidth: number): HubLayout {
    return {
      listWidth,
      isStacked: false,
      listPane: { style: { width: insets.left + listWidth }, insets: { ...insets, right: 0 } },
      detailPane: { style: { marginLeft: hingeWidth }, insets: { ...insets, left: 0 } },
    };
  }

  if (fold?.orientation === "vertical" && fold.offset - listStart >= MIN_LIST_PANE_WIDTH)
    return createSideBySideLayout(fold.offset - listStart, fold.thickness);
  if (
    fold?.orientation === "horizontal" &&
    Math.min(fold.offset, height - fold.offset) >= MIN_STACKED_PANE_HEIGHT
  ) {
    return {
      listWidth: fullWidth,
      isStacked: true,
      listPane: { style: { height: fold.offset }, insets: { ...insets, bottom: 0 } },
      detailPane: { style: { marginTop: fold.thickness }, insets: { ...insets, top: 0 } },
    };
  }
  if (isWide && !isShort) return createSideBySideLayout(LIST_PANE_WIDTH, 0);
  return {
    listWidth: fullWidth,
    isStacked: false,
    listPane: { style: { flex: 1 }, insets },
    detailPane: null,
  };
}
