import type { ControlSectionProps } from "./controls";

export function ArSection(_props: ControlSectionProps): null {
  return null;
}
