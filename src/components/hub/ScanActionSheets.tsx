import { format } from "date-fns/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { NameSheet } from "~/components/ui/NameSheet";
import { Sheet } from "~/components/ui/Sheet";
import { requestScanStart } from "~/hooks/hub/scanStart";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import { refreshScan } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import { updateRecord } from "~/lib/database/recordQueries";
import type { Project, Scan } from "~/lib/database/records";
import { copyScanWithoutReadings, duplicateScan } from "~/lib/scans/copyScan";
import { useServices } from "~/services/ServicesContext";

import { DeleteScanSheet } from "./DeleteScanSheet";
import { MoveScanSheet } from "./MoveScanSheet";

export type ScanActionStep = "menu" | "rename" | "move" | "delete" | "closed";

interface ScanActionSheetsProps {
  scan: Scan;
  projects: readonly Project[];
  step: ScanActionStep;
  onStepChange: (step: ScanActionStep) => void;
}

export function ScanActionSheets({
  scan,
  projects,
  step,
  onStepChange,
}: ScanActionSheetsProps): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const { database } = useServices();
  const close = (): void => onStepChange("closed");
  const defaultProjectName = t("defaultProjectName");

  const rename = useLibraryMutation(async (_, name: string) => {
    await updateRecord(database, "scans", scan.id, { name });
    await refreshScan(scan.id);
  }, close);
  const duplicate = useLibraryMutation(
    (services) =>
      duplicateScan(services, scan.id, {
        nameSuffix: t("scan.duplicateSuffix"),
        defaultProjectName,
      }),
    ({ name }) => showToast({ tone: "success", message: t("scan.duplicated", { name }) }),
  );
  const repeatSurvey = useLibraryMutation(
    (services) =>
      copyScanWithoutReadings(services, scan.id, {
        nameSuffix: t("scan.surveyAgainSuffix", { date: format(new Date(), "d MMM") }),
        defaultProjectName,
      }),
    ({ id }) => router.push(`/scan/${id}/survey`),
  );

  function startCopy(copy: () => void): void {
    close();
    void requestScanStart(database, scan.mode, copy);
  }

  // A copy of an example would pass its simulated readings off as measured ones.
  const isOwnSavedScan = scan.state === "saved" && !scan.isExample;
  const destinations = projects.filter(({ id, isExample }) => id !== scan.projectId && !isExample);
  return (
    <>
      <Sheet
        isOpen={step === "menu"}
        onClose={close}
        overline={t(`common:mode.${scan.mode}`)}
        title={scan.name}
      >
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={t("scan.rename")}
            onPress={() => onStepChange("rename")}
          />
          {scan.mode === "floorplan" && scan.state === "saved" && (
            <ListRow
              icon="restart"
              title={t("scan.surveyAgain")}
              description={t("scan.surveyAgainDescription")}
              onPress={() => startCopy(repeatSurvey.mutate)}
            />
          )}
          {isOwnSavedScan && (
            <ListRow
              icon="content-copy"
              title={t("scan.duplicate")}
              onPress={() => startCopy(duplicate.mutate)}
            />
          )}
          {!scan.isExample && destinations.length > 0 && (
            <ListRow
              icon="folder-move-outline"
              title={t("scan.move")}
              onPress={() => onStepChange("move")}
            />
          )}
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t("scan.delete")}
            onPress={() => onStepChange("delete")}
          />
        </ListGroup>
      </Sheet>
      <NameSheet
        isOpen={step === "rename"}
        onClose={close}
        overline={t(`common:mode.${scan.mode}`)}
        title={t("scan.rename")}
        initialName={scan.name}
        isBusy={rename.isPending}
        onSubmit={rename.mutate}
      />
      <MoveScanSheet
        isOpen={step === "move"}
        onClose={close}
        scan={scan}
        destinations={destinations}
      />
      <DeleteScanSheet isOpen={step === "delete"} onClose={close} onDeleted={close} scan={scan} />
    </>
  );
}
