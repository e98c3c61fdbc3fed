import type { ReactElement } from "react";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClasses } from "~/theme/mergeClasses";

/** Six labels share one row, as those of a tab bar do. */
const MAX_TEXT_SCALE = 1.15;

interface IconToggleProps {
  role: "radio" | "checkbox";
  icon: IconName;
  label: string;
  isChecked: boolean;
  /** Makes the label smaller, so that six toggles fit the narrowest window. */
  isNarrow: boolean;
  className: string;
  onPress: () => void;
}

/** An icon above its label, for a row of more choices than chips or segments have room for. */
export function IconToggle({
  icon,
  label,
  isChecked,
  isNarrow,
  className,
  ...props
}: IconToggleProps): ReactElement {
  return (
    <Touchable
      {...props}
      accessibilityLabel={label}
      aria-checked={isChecked}
      className={mergeClasses("items-center justify-center", className)}
    >
      <Icon name={icon} color={isChecked ? "primaryStrong" : "textSecondary"} />
      <Text
        variant="control"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={mergeClasses(
          "tracking-normal",
          isNarrow ? "text-[10px] leading-[15px]" : "text-[11px] leading-[15px]",
          isChecked ? "text-primary-strong" : "text-secondary",
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}
