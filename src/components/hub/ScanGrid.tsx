import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { MODE_ICONS } from "~/components/ui/modeIcons";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { useCapLabel } from "~/hooks/hub/useCapLabel";
import { SCAN_MODES, type Scan, type ScanMode } from "~/lib/database/records";
import type { ScanListEntry } from "~/lib/scans/scanList";

import { ScanCard } from "./ScanCard";

const SCREEN_MARGIN = 20;
const CARD_GAP = 12;
const MIN_CARD_WIDTH = 160;
const THUMBNAIL_ASPECT_RATIO = 1.45;
const MAX_THUMBNAIL_HEIGHT = 176;

interface GridRow {
  mode: ScanMode;
  startsSection: boolean;
  entries: ScanListEntry[];
}

function createRows(entries: readonly ScanListEntry[], columnCount: number): GridRow[] {
  return SCAN_MODES.flatMap((mode) => {
    const modeEntries = entries.filter(({ scan }) => scan.mode === mode);
    return Array.from({ length: Math.ceil(modeEntries.length / columnCount) }, (_, rowIndex) => ({
      mode,
      startsSection: rowIndex === 0,
      entries: modeEntries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }));
  });
}

interface ScanGridProps {
  entries: readonly ScanListEntry[];
  width: number;
  selectedScanId: string | null;
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (scan: Scan) => void;
  onShowOptions: (scan: Scan) => void;
}

/** A virtualized grid of scans with one section per mode. */
export function ScanGrid({
  entries,
  width,
  selectedScanId,
  header,
  emptyState,
  onOpen,
  onShowOptions,
}: ScanGridProps): ReactElement {
  const { t } = useTranslation("hub");
  const getCapLabel = useCapLabel();
  const gridWidth = width - 2 * SCREEN_MARGIN;
  const columnCount = Math.max(2, Math.floor((gridWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)));
  const cardWidth = (gridWidth - (columnCount - 1) * CARD_GAP) / columnCount;
  const isExampleProject = entries.some(({ scan }) => scan.isExample);

  function renderRow({ mode, startsSection, entries: rowEntries }: GridRow): ReactElement {
    // The only scan of a mode fills a phone's row, which would otherwise be half empty.
    const rowCardWidth =
      startsSection && rowEntries.length === 1 && columnCount === 2 ? gridWidth : cardWidth;
    const thumbnailHeight = Math.min(
      MAX_THUMBNAIL_HEIGHT,
      Math.round(rowCardWidth / THUMBNAIL_ASPECT_RATIO),
    );
    return (
      <View className="gap-2.5 pt-3" style={{ paddingHorizontal: SCREEN_MARGIN }}>
        {startsSection && (
          <SectionHeader
            className="pt-1.5"
            icon={MODE_ICONS[mode]}
            title={t(`sections.${mode}`)}
            detail={isExampleProject ? undefined : getCapLabel(mode)}
          />
        )}
        <View className="flex-row" style={{ gap: CARD_GAP }}>
          {rowEntries.map((entry) => (
            <ScanCard
              key={entry.scan.id}
              entry={entry}
              width={rowCardWidth}
              thumbnailHeight={thumbnailHeight}
              isSelected={entry.scan.id === selectedScanId}
              onOpen={() => onOpen(entry.scan)}
              onShowOptions={() => onShowOptions(entry.scan)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={createRows(entries, columnCount)}
      keyExtractor={(row) => row.entries[0]?.scan.id ?? row.mode}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 36 }}
    />
  );
}
