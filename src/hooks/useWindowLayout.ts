import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useServices } from "~/services/ServicesContext";
import type { Fold } from "~/services/windowFold";

const WIDE_MIN_WIDTH = 840;
const MEDIUM_MIN_WIDTH = 600;
const SHORT_MAX_HEIGHT = 500;

export interface WindowLayout {
  width: number;
  height: number;
  /** From 600 pt: sheets are centered dialogs, and two panes fit. */
  isMedium: boolean;
  /** From 840 pt: the tab bar is a side rail. */
  isWide: boolean;
  /** A landscape phone: controls go beside the content, because nothing fits below it. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isMedium: width >= MEDIUM_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT && width > height,
  };
}

/** Returns the fold that crosses the window of an unfolded foldable, or null. */
export function useFold(): Fold | null {
  const { windowFold } = useServices();
  const [fold, setFold] = useState<Fold | null>(null);
  useEffect(() => windowFold.subscribe(setFold), [windowFold]);
  return fold;
}
