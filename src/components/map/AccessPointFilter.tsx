import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView } from "react-native";

import { Chip } from "~/components/ui/Chip";
import type { AccessPoint, Reading } from "~/lib/database/records";
import { countReadingsByAccessPoint } from "~/lib/floor-plan/accessPointAssignment";
import { formatNumber } from "~/lib/units/format";

/** A longer name is cut here and not by the chip, so that the count after it stays visible. */
const MAX_LABEL_NAME_LENGTH = 16;
/** Points that stay visible before the selected chip, so that the row still looks scrollable. */
const SCROLL_MARGIN = 100;

function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_LABEL_NAME_LENGTH) return name;
  return `${characters
    .slice(0, MAX_LABEL_NAME_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}

interface AccessPointFilterProps {
  accessPoints: readonly AccessPoint[];
  /** All readings of the scan, unfiltered. */
  readings: readonly Reading[];
  /** Null selects all readings. */
  selectedId: string | null;
  onChange: (apId: string | null) => void;
}

/** The "All / AP" chips, in one row that scrolls and brings the screen's side margins. */
export function AccessPointFilter({
  accessPoints,
  readings,
  selectedId,
  onChange,
}: AccessPointFilterProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const scrollViewRef = useRef<ScrollView>(null);
  const chipXById = useRef(new Map<string | null, number>());
  const countByApId = useMemo(() => countReadingsByAccessPoint(readings), [readings]);
  const options = [
    { id: null, name: t("filter.all"), count: readings.length },
    ...accessPoints.map(({ id, name }) => ({ id, name, count: countByApId.get(id) ?? 0 })),
  ];

  function scrollToSelected(): void {
    const chipX = chipXById.current.get(selectedId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipX - SCROLL_MARGIN) });
  }

  function handleChipLayout(id: string | null, { nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = !chipXById.current.has(id);
    chipXById.current.set(id, nativeEvent.layout.x);
    if (isFirstLayout && id === selectedId) scrollToSelected();
  }

  const handleSelectionChange = useEffectEvent(scrollToSelected);
  useEffect(() => handleSelectionChange(), [selectedId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t("filter.label")}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {options.map(({ id, name, count }) => (
        <Chip
          key={id ?? "all"}
          role="radio"
          icon={id === null ? undefined : "access-point"}
          label={`${shortenName(name)} · ${formatNumber(count)}`}
          accessibilityLabel={`${name}, ${t("common:readingCount", { count })}`}
          isSelected={id === selectedId}
          onLayout={(event) => handleChipLayout(id, event)}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}
