import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "~/components/ui/ErrorState";
import { Sheet } from "~/components/ui/Sheet";
import { useExportSource } from "~/hooks/export/useExportSource";
import { useScanContent } from "~/hooks/useScanContent";
import type { CurrentModelView } from "~/lib/point-cloud/modelView";
import { FADE_DURATION_MS } from "~/theme/motion";

import { ScanExportSheet } from "./ScanExportSheet";

interface ExportSheetProps {
  scanId: string;
  isOpen: boolean;
  onClose: () => void;
  /** The view of a 3D scan or terrain that the PNG image shows. */
  modelView?: CurrentModelView;
}

/** Loads and computes nothing while it is closed. */
export function ExportSheet(props: ExportSheetProps): ReactElement | null {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => setIsMounted(false), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return isMounted ? <ExportSheetLoader {...props} /> : null;
}

function ExportSheetLoader({ scanId, ...props }: ExportSheetProps): ReactElement | null {
  const { t } = useTranslation("scanExport");
  const contentQuery = useScanContent(scanId);
  const sourceQuery = useExportSource({ scanId });

  if (contentQuery.data && sourceQuery.data)
    return (
      <ScanExportSheet {...props} project={sourceQuery.data.project} content={contentQuery.data} />
    );

  const failedQuery = [contentQuery, sourceQuery].find(({ isError }) => isError);
  if (failedQuery === undefined) return null;
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t("title")}>
      <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
    </Sheet>
  );
}
