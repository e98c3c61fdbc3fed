import { clsx } from "clsx";
import type { VNode } from "preact";

import { Icon } from "./Icon";
import type { IconName } from "./iconNames";

interface ControlProps {
  label: string;
  onClick: () => void;
}

interface ButtonProps extends ControlProps {
  icon?: IconName;
  variant?: "primary";
}

export function Button({ label, icon, variant, onClick }: ButtonProps): VNode {
  return (
    <button className={clsx("button", variant)} onClick={onClick}>
      {icon && <Icon name={icon} />}
      {label}
    </button>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** Set only for a toggle. */
  isPressed?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  isPressed,
  isDisabled,
  onClick,
}: IconButtonProps): VNode {
  return (
    <button
      className="icon-button"
      aria-label={label}
      title={label}
      aria-pressed={isPressed}
      disabled={isDisabled}
      onClick={onClick}
    >
      <Icon name={icon} />
    </button>
  );
}

export function Chip({ label, isPressed, onClick }: ControlProps & { isPressed: boolean }): VNode {
  return (
    <button className="chip" aria-pressed={isPressed} onClick={onClick}>
      {label}
    </button>
  );
}
