import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { TouchableCard } from "~/components/ui/Card";
import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { useWatermarkCredit } from "~/hooks/export/useWatermarkCredit";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import type { ScanContent } from "~/lib/database/records";
import { FREE_CSV_ROW_COUNT } from "~/lib/export/buildCsv";
import { EXPORT_FORMATS, type ExportFormat } from "~/lib/export/exportFile";
import { hasModel, listExportedReadings } from "~/lib/export/exportOptions";
import { supportsPageEditing } from "~/lib/export/web-page/pageDocument";

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: "file-document-outline",
  png: "image-outline",
  csv: "table",
  html: "web",
};

interface FormatListProps {
  content: ScanContent;
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatList({ content, selectedFormat, onSelect }: FormatListProps): ReactElement {
  const { t } = useTranslation(["scanExport", "common"]);
  const isPro = useIsPro();
  const { hasCredit } = useWatermarkCredit();
  const count = useMemo(() => listExportedReadings(content).length, [content]);

  const proPngDescription = t(hasModel(content.scan) ? "png.model" : "png.map");
  const descriptions: Record<ExportFormat, string> = {
    pdf: t(isPro ? "pdf.pro" : "pdf.free"),
    png: isPro ? proPngDescription : t(hasCredit ? "png.credit" : "png.free"),
    csv:
      isPro || count <= FREE_CSV_ROW_COUNT
        ? t("csv.all", { count })
        : t("csv.free", { count, rowCount: FREE_CSV_ROW_COUNT }),
    html: supportsPageEditing(content.scan)
      ? t(isPro ? "html.editable" : "html.editingNeedsPro")
      : t("html.viewOnly"),
  };

  return (
    <View role="radiogroup" aria-label={t("formatGroup")} className="gap-2">
      {EXPORT_FORMATS.map((format) => {
        const isSelected = format === selectedFormat;
        return (
          <TouchableCard
            key={format}
            role="radio"
            accessibilityLabel={t(`format.${format}`)}
            accessibilityHint={descriptions[format]}
            aria-checked={isSelected}
            aria-selected={undefined}
            isSelected={isSelected}
            onPress={() => onSelect(format)}
            className="min-h-[60px] flex-row items-center gap-3 px-3.5 py-2"
          >
            {isSelected && <View className="absolute inset-0 bg-primary/10" />}
            <Icon name={FORMAT_ICONS[format]} size={24} color="primary" />
            <View className="flex-1">
              <Text variant="strong">{t(`format.${format}`)}</Text>
              <Text variant="caption">{descriptions[format]}</Text>
            </View>
            {format === "pdf" && !isPro && <Badge tone="pro" label={t("common:pro")} />}
            {isSelected && <Icon name="check-circle" size={22} color="primaryStrong" />}
          </TouchableCard>
        );
      })}
    </View>
  );
}
