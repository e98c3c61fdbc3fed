import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccessPointFilter } from "~/components/map/AccessPointFilter";
import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Button } from "~/components/ui/Button";
import { useSurveySession } from "~/hooks/survey/useSurveySession";
import { showToast } from "~/hooks/toast";
import { useUpdateScan } from "~/hooks/useScanContent";
import type { FloorPlan, ScanContent } from "~/lib/database/records";

import { AccessPointList } from "./AccessPointList";
import { SurveyLayout } from "./SurveyLayout";
import { SurveyMap } from "./SurveyMap";
import { SurveyPanel } from "./SurveyPanel";
import { SurveySheets, type SurveySheet } from "./SurveySheets";

interface SurveyWorkspaceProps {
  content: ScanContent;
  floorPlan: FloorPlan;
}

export function SurveyWorkspace({ content, floorPlan }: SurveyWorkspaceProps): ReactElement {
  const { t } = useTranslation(["survey", "common"]);
  const { scan, accessPoints, readings } = content;
  const session = useSurveySession(content, floorPlan);
  const updateScan = useUpdateScan(scan.id);
  const [openSheet, setOpenSheet] = useState<SurveySheet | null>(null);

  const isSaved = scan.state === "saved";

  function openViewer(): void {
    router.dismissTo(`/scan/${scan.id}`);
  }

  function leaveSurvey(): void {
    if (!isSaved) showToast({ message: t("keptUnfinished") });
    goBack();
  }

  const header = (
    <>
      <AppHeader overline={t("common:mode.floorplan")} title={scan.name} onBack={leaveSurvey}>
        <Button
          size="compact"
          label={t("common:done")}
          onPress={isSaved ? openViewer : () => setOpenSheet({ kind: "save" })}
        />
      </AppHeader>
      <View className="pb-0.5">
        <AccessPointFilter
          accessPoints={accessPoints}
          readings={readings}
          selectedId={session.map.description.filter?.id ?? null}
          onChange={(filterApId) => updateScan({ filterApId })}
        />
      </View>
    </>
  );

  return (
    <>
      <SurveyLayout
        header={header}
        map={<SurveyMap session={session} onOpenSheet={setOpenSheet} />}
        details={
          <AccessPointList
            session={session}
            onEdit={(id) => setOpenSheet({ kind: "accessPoint", id })}
          />
        }
        renderPanel={(density) => <SurveyPanel session={session} density={density} />}
      />
      <SurveySheets
        session={session}
        openSheet={openSheet}
        onChange={setOpenSheet}
        onSaved={openViewer}
      />
    </>
  );
}
