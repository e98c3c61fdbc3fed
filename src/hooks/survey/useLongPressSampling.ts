import { useEffect, useEffectEvent, useState } from "react";

import { getFreshSample, subscribeToSamples } from "~/hooks/signal/feed";
import { createId } from "~/lib/database/createId";
import type { Point } from "~/lib/geometry/types";
import type { LinkSample } from "~/services/signalSource";

import type { Placement } from "./usePlacement";

interface LongPress {
  /** Groups the press's readings into one undo step. */
  id: string;
  point: Point;
}

interface LongPressSampling {
  /** Null while no finger is held down. */
  fingerPoint: Point | null;
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  onEnd: () => void;
}

/** Places one reading per sample at the finger's current position, starting with the current sample. */
export function useLongPressSampling(placeReading: Placement["placeReading"]): LongPressSampling {
  const [longPress, setLongPress] = useState<LongPress | null>(null);
  const isPressed = longPress !== null;

  const handleSample = useEffectEvent((sample: LinkSample) => {
    if (longPress) placeReading(longPress.point, sample, longPress.id);
  });
  useEffect(() => {
    if (isPressed) return subscribeToSamples((sample) => handleSample(sample));
  }, [isPressed]);

  return {
    fingerPoint: longPress?.point ?? null,
    onStart(point) {
      const id = createId();
      setLongPress({ id, point });
      placeReading(point, getFreshSample(), id);
    },
    onMove: (point) => setLongPress((current) => current && { ...current, point }),
    onEnd: () => setLongPress(null),
  };
}
