import type { RefObject } from "preact";
import { useLayoutEffect, useRef, useState } from "preact/hooks";

import type { Size } from "~/lib/geometry/types";

/** Keeps the fit calculations finite before the first layout and while the element is hidden. */
const MIN_SIDE = 1;

/** Returns the ref for an element, and that element's size in whole CSS pixels. */
export function useElementSize(): [RefObject<HTMLDivElement>, Size] {
  const elementRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size>({ width: MIN_SIDE, height: MIN_SIDE });

  useLayoutEffect(() => {
    const element = elementRef.current!;
    const observer = new ResizeObserver(() =>
      setSize({
        width: Math.max(MIN_SIDE, element.offsetWidth),
        height: Math.max(MIN_SIDE, element.offsetHeight),
      }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return [elementRef, size];
}
