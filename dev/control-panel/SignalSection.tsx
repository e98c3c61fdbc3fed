import type { ControlSectionProps } from "./controls";

export function SignalSection(_props: ControlSectionProps): null {
  return null;
}
