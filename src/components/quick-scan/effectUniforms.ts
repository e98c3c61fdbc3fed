import type { DataTexture, IUniform } from "three";

import type { Point3 } from "~/lib/geometry/types";
import type { SignalField } from "~/lib/quick-scan/signalField";

/** The drawn floor follows the measured one at this rate, which hides steps and a bobbing hand. */
const FLOOR_EASING_PER_S = 3;
/** A longer gap between frames is a pause, across which nothing should jump. */
const MAX_FRAME_DURATION_S = 0.5;

/** Shared by every layer. shaders/commonShader.ts declares them. */
export type EffectUniforms = {
  uField: IUniform<DataTexture | null>;
  uPalette: IUniform<DataTexture | null>;
  uLatestReading: IUniform<Point3>;
  /** Seconds since the latest reading. */
  uReadingAge: IUniform<number>;
  uFloorY: IUniform<number>;
  uTime: IUniform<number>;
  /** 0 under reduced motion, otherwise 1. */
  uMotion: IUniform<number>;
};

interface Frame {
  field: SignalField;
  fieldTexture: DataTexture;
  paletteTexture: DataTexture;
  durationS: number;
  isMotionReduced: boolean;
}

interface EffectAnimation {
  uniforms: EffectUniforms;
  advance(frame: Frame): void;
}

export function createEffectAnimation(): EffectAnimation {
  const uniforms: EffectUniforms = {
    uField: { value: null },
    uPalette: { value: null },
    uLatestReading: { value: { x: 0, y: 0, z: 0 } },
    uReadingAge: { value: 0 },
    uFloorY: { value: 0 },
    uTime: { value: 0 },
    uMotion: { value: 1 },
  };
  let uploadedRevision = -1;

  function advance({ field, fieldTexture, paletteTexture, ...frame }: Frame): void {
    const durationS = Math.min(frame.durationS, MAX_FRAME_DURATION_S);
    const { uField, uPalette, uLatestReading, uReadingAge, uFloorY, uTime, uMotion } = uniforms;
    uMotion.value = frame.isMotionReduced ? 0 : 1;
    uTime.value += durationS * uMotion.value;
    uReadingAge.value += durationS;

    if (uPalette.value !== paletteTexture) paletteTexture.needsUpdate = true;
    uPalette.value = paletteTexture;
    uField.value = fieldTexture;

    if (uploadedRevision !== field.revision) {
      uploadedRevision = field.revision;
      fieldTexture.needsUpdate = true;
      uReadingAge.value = 0;
      uLatestReading.value = field.readings.at(-1) ?? uLatestReading.value;
      if (field.readings.length === 1) uFloorY.value = uLatestReading.value.y;
    }
    const easing = 1 - Math.exp(-FLOOR_EASING_PER_S * durationS);
    uFloorY.value += (uLatestReading.value.y - uFloorY.value) * easing;
  }

  return { uniforms, advance };
}
