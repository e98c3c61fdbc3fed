import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "~/components/ui/Notice";
import { Sheet } from "~/components/ui/Sheet";
import { useScanExport } from "~/hooks/export/useScanExport";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import type { Project, ScanContent } from "~/lib/database/records";
import type { ExportFormat } from "~/lib/export/exportFile";
import { getFilterAccessPoint } from "~/lib/export/exportOptions";
import type { CurrentModelView } from "~/lib/point-cloud/modelView";

import { ExportTaskFooter } from "./ExportTaskFooter";
import { FormatActions } from "./FormatActions";
import { FormatList } from "./FormatList";
import { FormatPreview } from "./FormatPreview";
import { PngCaptureView } from "./PngCaptureView";

interface ScanExportSheetProps {
  project: Project;
  content: ScanContent;
  modelView?: CurrentModelView;
  isOpen: boolean;
  onClose: () => void;
}

export function ScanExportSheet({
  project,
  content,
  modelView,
  isOpen,
  onClose,
}: ScanExportSheetProps): ReactElement {
  const { t } = useTranslation("scanExport");
  const { isShort } = useWindowLayout();
  const fold = useFold();
  const isSideBySide = isShort || fold?.orientation === "horizontal";
  const [format, setFormat] = useState<ExportFormat>("png");
  const { pictureQuery, pngCaptureRequest, task, shareFormat } = useScanExport(
    project,
    content,
    modelView,
  );
  const filter = getFilterAccessPoint(content);

  function selectFormat(newFormat: ExportFormat): void {
    if (newFormat !== format) task.cancel();
    setFormat(newFormat);
  }

  function closeSheet(): void {
    task.cancel();
    onClose();
  }

  function openReport(): void {
    closeSheet();
    router.push({ pathname: "/report", params: { scanId: content.scan.id } });
  }

  function openWebPage(): void {
    closeSheet();
    router.push(`/scan/${content.scan.id}/web-page`);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        overline={t("title")}
        title={content.scan.name}
        footer={
          <ExportTaskFooter task={task} format={format}>
            <FormatActions
              format={format}
              isSharing={task.state.status === "sharing"}
              onShare={() => shareFormat(format)}
              onOpenReport={openReport}
              onOpenWebPage={openWebPage}
            />
          </ExportTaskFooter>
        }
      >
        <View className={isSideBySide ? "flex-row items-start gap-3" : "gap-2.5"}>
          <View className={isSideBySide ? "w-2/5 gap-2" : "gap-2"}>
            <FormatPreview
              format={format}
              project={project}
              content={content}
              pictureQuery={pictureQuery}
            />
            {filter && (
              <Notice
                icon="filter-outline"
                message={t("filterNotice", { name: filter.name })}
                className="py-2"
              />
            )}
          </View>
          <View className={isSideBySide ? "flex-1" : undefined}>
            <FormatList content={content} selectedFormat={format} onSelect={selectFormat} />
          </View>
        </View>
      </Sheet>
      {pngCaptureRequest && (
        <PngCaptureView project={project} content={content} request={pngCaptureRequest} />
      )}
    </>
  );
}
