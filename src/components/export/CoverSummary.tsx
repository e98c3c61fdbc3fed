import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import type { ReportOptions } from "~/lib/export/report/reportData";

/** What the cover says, for a window that has room beside the preview. */
export function CoverSummary({
  project,
  surveyorName,
}: Pick<ReportOptions, "project" | "surveyorName">): ReactElement {
  const { t } = useTranslation("scanExport");
  const fields = [
    ["client", project.clientName],
    ["surveyor", surveyorName],
    ["notes", project.reportNotes],
  ] as const;
  return (
    <View className="gap-3 border-b border-border pb-4 pt-1.5">
      <Text role="heading" variant="heading">
        {t("details.title")}
      </Text>
      {fields.map(([name, value]) => (
        <View key={name}>
          <Text variant="label">{t(`details.${name}`)}</Text>
          <Text numberOfLines={2} className={value === "" ? "text-tertiary" : undefined}>
            {value === "" ? t("details.optional") : value}
          </Text>
        </View>
      ))}
    </View>
  );
}
