import type { GradientStop } from "~/lib/heatmap/palettes";

/** Returns a CSS gradient whose stops lie from `start` to `end`, as fractions of its width. */
export function formatGradient(stops: readonly GradientStop[], start = 0, end = 1): string {
  const colors = stops.map(
    ({ offset, color }) => `${color} ${100 * (start + offset * (end - start))}%`,
  );
  return `linear-gradient(90deg, ${colors.join(", ")})`;
}
