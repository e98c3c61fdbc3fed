import { useFrame } from "@react-three/fiber";
import { useMemo, useRef, useState, type ReactElement } from "react";
import type { DataTexture } from "three";

import type { ColorSettings } from "~/lib/database/records";
import { buildPaletteTexels, PALETTE_TEXEL_COUNT } from "~/lib/quick-scan/buildPaletteTexels";
import type { EffectStyle } from "~/lib/quick-scan/effectStyles";
import { FIELD_SIDE_CELLS, type SignalField } from "~/lib/quick-scan/signalField";

import { EffectLayer } from "./EffectLayer";
import { createEffectAnimation } from "./effectUniforms";
import { BALL_SHADERS } from "./shaders/ballShaders";
import type { EffectShader } from "./shaders/commonShader";
import { LAVA_SHADERS } from "./shaders/lavaShaders";
import { ORB_SHADERS } from "./shaders/orbShaders";

/** The values of three's constants. Importing them would bundle a second copy of three. */
const LINEAR_FILTER = 1006;
const REPEAT_WRAPPING = 1000;

const DIMMING_COLOR = 0x030814;

/** `dimming` darkens the camera image, so that light reads as light in a bright room. */
const EFFECTS: Record<EffectStyle, { shaders: EffectShader[]; dimming: number }> = {
  lava: { shaders: LAVA_SHADERS, dimming: 0.4 },
  orbs: { shaders: ORB_SHADERS, dimming: 0.64 },
  balls: { shaders: BALL_SHADERS, dimming: 0.45 },
};

interface SignalEffectsProps {
  field: SignalField;
  effectStyle: EffectStyle;
  colorSettings: ColorSettings;
  isMotionReduced: boolean;
}

/** Fiber nodes that draw `field` in one of the Quick Scan styles. */
export function SignalEffects({
  field,
  effectStyle,
  colorSettings,
  isMotionReduced,
}: SignalEffectsProps): ReactElement {
  const { shaders, dimming } = EFFECTS[effectStyle];
  const [animation] = useState(createEffectAnimation);
  const paletteTexels = useMemo(() => buildPaletteTexels(colorSettings), [colorSettings]);
  const fieldTextureRef = useRef<DataTexture>(null);
  const paletteTextureRef = useRef<DataTexture>(null);

  useFrame(({ gl }, durationS) => {
    const fieldTexture = fieldTextureRef.current;
    const paletteTexture = paletteTextureRef.current;
    if (fieldTexture === null || paletteTexture === null) return;
    animation.advance({ field, fieldTexture, paletteTexture, durationS, isMotionReduced });
    gl.setClearColor(DIMMING_COLOR, dimming);
  });

  return (
    <>
      <dataTexture
        ref={fieldTextureRef}
        args={[field.texels, FIELD_SIDE_CELLS, FIELD_SIDE_CELLS]}
        minFilter={LINEAR_FILTER}
        magFilter={LINEAR_FILTER}
        wrapS={REPEAT_WRAPPING}
        wrapT={REPEAT_WRAPPING}
      />
      <dataTexture ref={paletteTextureRef} args={[paletteTexels, PALETTE_TEXEL_COUNT, 1]} />
      {shaders.map((shader, index) => (
        <EffectLayer
          key={`${effectStyle}-${index}`}
          shader={shader}
          uniforms={animation.uniforms}
          renderOrder={index}
        />
      ))}
    </>
  );
}
