import type { ReactElement } from "react";

import { mergeClasses } from "~/theme/mergeClasses";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  isSelected,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-selected={isSelected}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-full border border-border bg-surface",
        isSelected && "border-primary bg-primary",
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={21} color={isSelected ? "onPrimary" : "text"} />
    </Touchable>
  );
}
