import { format } from "date-fns";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import type { ScanContent } from "~/lib/database/records";
import { listExportedReadings } from "~/lib/export/exportOptions";
import { formatNumber } from "~/lib/units/format";
import { mergeClasses } from "~/theme/mergeClasses";

/** Enough to fill the tallest preview, which clips the rest. */
const ROW_COUNT = 8;

const COLUMNS = [
  { name: "time", flex: 6.4 },
  { name: "dbm", flex: 4 },
  { name: "ssid", flex: 7 },
  { name: "position", flex: 6 },
] as const;

/** The first rows of the file, as a spreadsheet shows them. */
export function CsvPreview({ content }: { content: ScanContent }): ReactElement {
  const { t } = useTranslation(["scanExport", "common"]);
  const readings = listExportedReadings(content);
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const reading = readings[index];
    if (reading === undefined) return [];
    return [
      format(reading.t, "HH:mm:ss"),
      formatNumber(reading.dbm),
      reading.ssid ?? t("common:unknownNetwork"),
      `${formatNumber(reading.x, 1)}, ${formatNumber(reading.y, 1)}`,
    ];
  });
  const header = COLUMNS.map(({ name }) => t(`csv.column.${name}`));

  return (
    <View>
      {[header, ...rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          className={mergeClasses(
            "h-[26px] flex-row border-b border-border",
            rowIndex === 0 ? "bg-surface-pressed" : "bg-surface",
          )}
        >
          {COLUMNS.map(({ name, flex }, columnIndex) => (
            <View
              key={name}
              className={mergeClasses(
                "justify-center border-border pl-2",
                columnIndex > 0 && "border-l",
              )}
              style={{ flex }}
            >
              <Text
                variant="control"
                numberOfLines={1}
                className={mergeClasses(
                  "text-[12px] tracking-normal",
                  rowIndex > 0 && "text-secondary",
                )}
              >
                {cells[columnIndex]}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
