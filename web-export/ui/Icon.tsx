import type { VNode } from "preact";

import type { IconName } from "./iconNames";

export type Tone = "primary" | "success" | "warning" | "danger";

export function Icon({ name, tone }: { name: IconName; tone?: Tone }): VNode {
  return <span aria-hidden className={`icon icon-${name}`} data-tone={tone} />;
}
