import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getSignalQuality, type SignalQuality } from "~/lib/signal/signalQuality";

import { Badge } from "./Badge";
import type { Tone } from "./tones";

export const TONE_BY_QUALITY: Record<SignalQuality, Tone> = {
  excellent: "success",
  good: "success",
  fair: "warning",
  weak: "warning",
  dead: "danger",
};

export function QualityBadge({ dbm }: { dbm: number }): ReactElement {
  const { t } = useTranslation();
  const quality = getSignalQuality(dbm);
  return <Badge label={t(`quality.${quality}`)} tone={TONE_BY_QUALITY[quality]} />;
}
