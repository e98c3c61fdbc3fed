import { z } from "zod";

import type { LinkSample } from "~/services/signalSource";

import { normalizeBssid } from "./normalizeBssid";
import { MAX_SAMPLE_AGE_MS } from "./sampleFreshness";

const MIN_RSSI = -120;
const MAX_RSSI = -1;

const PLACEHOLDER_SSIDS = ["<unknown ssid>", "<redacted>"];

/** A sample as every source delivers it: unvalidated text, with any field absent. */
type SampleFields = Partial<Record<keyof LinkSample, string | null>>;

const sampleFieldsSchema = z.object({
  rssi: z
    .string()
    .trim()
    .regex(/^[-−]\d{1,3}\s*(dBm)?$/i)
    .transform((text) => Number.parseInt(text.replace("−", "-"), 10))
    .pipe(z.number().min(MIN_RSSI).max(MAX_RSSI)),
  ssid: z
    .string()
    .nullish()
    .transform((text) => (text && !PLACEHOLDER_SSIDS.includes(text) ? text : null)),
  bssid: z
    .string()
    .nullish()
    .transform((text) => (text ? normalizeBssid(text) : null)),
  ts: z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .transform((text) => Math.floor(Number(text)))
    .nullish(),
});

/** Returns null if `rssi` or `ts` is malformed. An unusable `ssid` or `bssid` becomes null. */
export function parseSampleFields(fields: SampleFields, receivedAtMs: number): LinkSample | null {
  const { data } = sampleFieldsSchema.safeParse(fields);
  if (data === undefined) return null;
  const ts = data.ts ?? receivedAtMs;
  return ts - receivedAtMs > MAX_SAMPLE_AGE_MS ? null : { ...data, ts };
}
