import type { VNode } from "preact";

export type Range = readonly [low: number, high: number];

interface RangeSliderProps {
  /** Integers. */
  values: Range;
  limits: Range;
  labels: readonly [low: string, high: string];
  /** A CSS background. */
  track: string;
  formatValue: (value: number) => string;
  onChange: (values: Range) => void;
}

/** Keeps one handle from covering the other. */
const MIN_GAP = 4;

/** Two native sliders on one track, so each handle works with a keyboard and a screen reader. */
export function RangeSlider(props: RangeSliderProps): VNode {
  const { values, limits, labels, track, formatValue, onChange } = props;
  const [low, high] = values;
  const [min, max] = limits;

  function moveHandle(index: number, input: HTMLInputElement): void {
    const value = input.valueAsNumber;
    const nextValues: Range =
      index === 0 ? [Math.min(value, high - MIN_GAP), high] : [low, Math.max(value, low + MIN_GAP)];
    input.valueAsNumber = nextValues[index]!;
    onChange(nextValues);
  }

  return (
    <div className="range grow">
      <div className="range-track" style={{ background: track }} />
      {values.map((value, index) => (
        <input
          key={index}
          type="range"
          aria-label={labels[index]}
          aria-valuetext={formatValue(value)}
          min={min}
          max={max}
          value={value}
          onInput={(event) => moveHandle(index, event.currentTarget)}
        />
      ))}
      <div aria-hidden className="range-values">
        <span style={{ flexGrow: low - min }} />
        {formatValue(low)}
        <span style={{ flexGrow: high - low, minWidth: 8 }} />
        {formatValue(high)}
        <span style={{ flexGrow: max - high }} />
      </div>
    </div>
  );
}
