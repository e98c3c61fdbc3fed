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
const MIN_CARD_WIDTH = 144;
const THUMBNAIL_ASPECT_RATIO = 1.45;
const MAX_THUMBNAIL_HEIGHT = 176;

interface GridRow {
  /** The mode of the section that this row starts, if it starts one. */
  sectionMode: ScanMode | null;
  entries: ScanListEntry[];
}

function createRows(
  entries: readonly ScanListEntry[],
  columnCount: number,
  sectionMode: ScanMode | null,
): GridRow[] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) => ({
    sectionMode: rowIndex === 0 ? sectionMode : null,
    entries: entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

function createSectionRows(entries: readonly ScanListEntry[], columnCount: number): GridRow[] {
  return SCAN_MODES.flatMap((mode) =>
    createRows(
      entries.filter(({ scan }) => scan.mode === mode),
      columnCount,
      mode,
    ),
  );
}

interface ScanGridProps {
  entries: readonly ScanListEntry[];
  hasSections: boolean;
  width: number;
  selectedScanId: string | null;
  header: ReactElement | null;
  emptyState: ReactElement;
  onOpen: (scan: Scan) => void;
  onShowOptions: (scan: Scan) => void;
}

/** A virtualized grid of scans, with one section per mode if `hasSections`. */
export function ScanGrid({
  entries,
  hasSections,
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

  function renderRow({ sectionMode, entries: rowEntries }: GridRow): ReactElement {
    // The only scan of a mode fills a phone's row, which would otherwise be half empty.
    const rowCardWidth =
      sectionMode && rowEntries.length === 1 && columnCount === 2 ? gridWidth : cardWidth;
    const thumbnailHeight = Math.min(
      MAX_THUMBNAIL_HEIGHT,
      Math.round(rowCardWidth / THUMBNAIL_ASPECT_RATIO),
    );
    return (
      <View className="gap-2.5 pt-3" style={{ paddingHorizontal: SCREEN_MARGIN }}>
        {sectionMode && (
          <SectionHeader
            className="pt-1.5"
            icon={MODE_ICONS[sectionMode]}
            title={t(`sections.${sectionMode}`)}
            detail={getCapLabel(sectionMode)}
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
              onOpen={onOpen}
              onShowOptions={onShowOptions}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={
        hasSections
          ? createSectionRows(entries, columnCount)
          : createRows(entries, columnCount, null)
      }
      keyExtractor={(row) => row.entries[0]!.scan.id}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 36 }}
    />
  );
}
