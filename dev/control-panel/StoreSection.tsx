import type { ControlSectionProps } from "./controls";

export function StoreSection(_props: ControlSectionProps): null {
  return null;
}
