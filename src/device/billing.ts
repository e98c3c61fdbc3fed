import type { Billing } from "~/services/billing";

export function createDeviceBilling(): Billing {
  return {} as Billing;
}
