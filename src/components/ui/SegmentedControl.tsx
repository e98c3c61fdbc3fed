import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayoutSize } from "~/hooks/useLayoutSize";
import { mergeClasses } from "~/theme/mergeClasses";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { SlidingIndicator } from "./SlidingIndicator";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A narrower segment has room for its label only. */
const MIN_WIDTH_WITH_ICON = 104;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For labels that are units, such as "m" and "ft". */
  keepsLetterCase?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  keepsLetterCase = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const segmentWidth = (size?.width ?? 0) / segments.length;
  const selectedIndex = segments.findIndex((segment) => segment.value === value);

  return (
    <Card className={mergeClasses("bg-surface-raised px-1", className)}>
      <View
        role="radiogroup"
        aria-label={accessibilityLabel}
        className="flex-row"
        onLayout={handleLayout}
      >
        {size && selectedIndex >= 0 && (
          <SlidingIndicator
            selectedIndex={selectedIndex}
            itemWidth={segmentWidth}
            className="my-1 rounded-[12px]"
          />
        )}
        {segments.map((segment, index) => (
          <Touchable
            key={segment.value}
            role="radio"
            accessibilityLabel={segment.label}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 px-1"
          >
            {segment.icon && segmentWidth >= MIN_WIDTH_WITH_ICON && (
              <Icon
                name={segment.icon}
                size={16}
                color={index === selectedIndex ? "primaryStrong" : "textTertiary"}
              />
            )}
            <Text
              variant="control"
              numberOfLines={1}
              adjustsFontSizeToFit
              className={mergeClasses(
                "shrink",
                !keepsLetterCase && "text-[12px] uppercase leading-[18px]",
                index === selectedIndex ? "text-primary-strong" : "text-tertiary",
              )}
            >
              {segment.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
