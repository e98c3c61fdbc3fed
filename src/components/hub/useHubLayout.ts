import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabContentOffset } from "~/components/navigation/TabContentOffset";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

const LIST_PANE_WIDTH = 380;
const MIN_LIST_PANE_WIDTH = 300;

interface HubLayout {
  /** Excludes the safe-area insets. */
  listWidth: number;
  hingeWidth: number;
  hasDetail: boolean;
  /** Ends the header and the overview at a horizontal fold, so that the scans lie below it. */
  upperPaneStyle?: ViewStyle;
}

/** A wide or unfolded window shows the selected scan beside the list, split on a vertical fold. */
export function useHubLayout(): HubLayout {
  const insets = useSafeAreaInsets();
  const { width, isWide, isShort } = useWindowLayout();
  const fold = useFold();
  const listStart = useTabContentOffset() + insets.left;
  const singlePane = {
    listWidth: width - listStart - insets.right,
    hingeWidth: 0,
    hasDetail: false,
  };

  if (fold?.orientation === "horizontal") {
    const upperPaneStyle = { height: fold.offset - insets.top, marginBottom: fold.thickness };
    return { ...singlePane, upperPaneStyle };
  }
  if (fold && fold.offset - listStart >= MIN_LIST_PANE_WIDTH)
    return { listWidth: fold.offset - listStart, hingeWidth: fold.thickness, hasDetail: true };
  if (isWide && !isShort) return { listWidth: LIST_PANE_WIDTH, hingeWidth: 0, hasDetail: true };
  return singlePane;
}
