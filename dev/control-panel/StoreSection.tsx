import type { ReactElement } from "react";
import { useStore } from "zustand";

import { REFUSAL_REASONS } from "~/services/billing";

import { ControlSection, OptionControl, type ControlSectionProps } from "./controls";

export function StoreSection({ fakes: { ads, billing } }: ControlSectionProps): ReactElement {
  const { isPro, purchaseResult, delayMs } = useStore(billing.controls);
  const { result } = useStore(ads.controls);
  return (
    <ControlSection title="Store and ads">
      <OptionControl
        label="Pro"
        options={[false, true]}
        value={isPro ?? false}
        onChange={(value) => billing.controls.setState({ isPro: value })}
      />
      <OptionControl
        label="Purchase result"
        options={["purchased", "pending", "cancelled", ...REFUSAL_REASONS] as const}
        value={purchaseResult}
        onChange={(value) => billing.controls.setState({ purchaseResult: value })}
      />
      <OptionControl
        label="Store delay in ms"
        options={[0, 3000, 60_000]}
        value={delayMs}
        onChange={(value) => billing.controls.setState({ delayMs: value })}
      />
      <OptionControl
        label="Ad result"
        options={["play", "shown", "skipped", "failed"] as const}
        value={result}
        onChange={(value) => ads.controls.setState({ result: value })}
      />
    </ControlSection>
  );
}
