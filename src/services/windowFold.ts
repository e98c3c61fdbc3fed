export interface Fold {
  orientation: "vertical" | "horizontal";
  /** Distance in points from the window's left edge (vertical) or top edge (horizontal). */
  offset: number;
  /** Extent in points of the region that the hinge covers; 0 on a seamless display. */
  thickness: number;
}

export interface WindowFold {
  /** Calls `listener` with the current fold and on each change. Returns an unsubscribe function. */
  subscribe(listener: (fold: Fold | null) => void): () => void;
}
