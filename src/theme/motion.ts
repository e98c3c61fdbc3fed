/** Reanimated skips these springs when the system asks for reduced motion. */
export const INDICATOR_SPRING = { stiffness: 480, damping: 36, mass: 0.7 };
export const SHEET_SPRING = { stiffness: 420, damping: 40, mass: 0.9 };

export const FADE_DURATION_MS = 160;
