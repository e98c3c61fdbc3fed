import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { TouchableCard } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import type { Tone } from "~/components/ui/tones";
import { Touchable } from "~/components/ui/Touchable";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Scan } from "~/lib/database/records";
import type { ScanListEntry } from "~/lib/scans/scanList";
import { formatArea, formatPercent } from "~/lib/units/format";

import { ScanThumbnail } from "./ScanThumbnail";

const GOOD_COVERAGE = 0.9;
const POOR_COVERAGE = 0.5;

function formatDay(t: TFunction<"hub">, date: Date): string {
  if (isToday(date)) return t("card.today");
  if (isYesterday(date)) return t("card.yesterday");
  return format(date, isThisYear(date) ? "d MMM" : "d MMM yyyy");
}

function getStatus(
  t: TFunction<"hub">,
  { scan, figures }: ScanListEntry,
): { label: string; tone: Tone } | null {
  if (scan.state !== "saved") return { label: t("card.unfinished"), tone: "primary" };
  const coverage = figures?.coverage ?? null;
  if (coverage === null) return null;
  const label = t("card.covered", { percent: formatPercent(coverage) });
  if (coverage >= GOOD_COVERAGE) return { label, tone: "success" };
  return { label, tone: coverage < POOR_COVERAGE ? "danger" : "warning" };
}

interface ScanCardProps {
  entry: ScanListEntry;
  width: number;
  thumbnailHeight: number;
  isSelected: boolean;
  onOpen: (scan: Scan) => void;
  onShowOptions: (scan: Scan) => void;
}

/** Memoized, so that a new summary renders only its own card. */
export const ScanCard = memo(function ScanCard({
  entry,
  width,
  thumbnailHeight,
  isSelected,
  onOpen,
  onShowOptions,
}: ScanCardProps): ReactElement {
  const { t } = useTranslation("hub");
  const { t: tCommon } = useTranslation();
  const unitSystem = useUnitSystem();
  const { scan, readingCount, figures } = entry;
  const status = getStatus(t, entry);
  const day = scan.isExample ? t("card.simulated") : formatDay(t, new Date(scan.createdAt));
  // The examples have no section headers to name their modes.
  const subtitle = scan.isExample
    ? tCommon(`mode.${scan.mode}`)
    : tCommon("readingCount", { count: readingCount });
  const details = figures?.surveyedAreaM2
    ? `${formatArea(figures.surveyedAreaM2, unitSystem)} · ${day}`
    : day;

  return (
    <View style={{ width }}>
      <TouchableCard
        accessibilityLabel={[scan.name, status?.label, subtitle, details]
          .filter(Boolean)
          .join(", ")}
        isSelected={isSelected}
        onPress={() => onOpen(scan)}
        onLongPress={() => onShowOptions(scan)}
        className="grow"
      >
        <ScanThumbnail entry={entry} size={{ width: width - 2, height: thumbnailHeight }} />
        {status && <Badge {...status} className="absolute left-2 top-2" />}
        <View className="px-3 py-2">
          <Text variant="strong" numberOfLines={1}>
            {scan.name}
          </Text>
          <Text variant="caption" numberOfLines={1} className="pr-5 text-[12px] leading-[17px]">
            {subtitle}
          </Text>
          <Text
            variant="caption"
            numberOfLines={2}
            className="pr-3 text-[12px] leading-[17px] text-tertiary"
          >
            {details}
          </Text>
        </View>
      </TouchableCard>
      <Touchable
        accessibilityLabel={t("card.options", { name: scan.name })}
        onPress={() => onShowOptions(scan)}
        className="absolute bottom-1 right-0 h-11 w-11 items-end justify-center pr-1"
      >
        <Icon name="dots-vertical" color="textSecondary" />
      </Touchable>
    </View>
  );
});
