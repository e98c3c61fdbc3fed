import { createContext, use } from "react";

export const TabContentOffsetContext = createContext(0);

/** Returns the distance from the window's left edge to a tab screen: the side rail's width, or 0. */
export function useTabContentOffset(): number {
  return use(TabContentOffsetContext);
}
