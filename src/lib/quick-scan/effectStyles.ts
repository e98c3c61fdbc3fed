export const EFFECT_STYLES = ["lava", "orbs", "balls"] as const;

export type EffectStyle = (typeof EFFECT_STYLES)[number];
