import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/ui/EmptyState";
import { PlanIllustration } from "~/components/ui/PlanIllustration";
import { openScanModePicker } from "~/hooks/hub/scanModePicker";
import type { Library } from "~/hooks/hub/useLibrary";
import type { Scan } from "~/lib/database/records";

import { ScanActionSheets, type ScanActionStep } from "./ScanActionSheets";
import { ScanGrid } from "./ScanGrid";

interface HubListProps {
  library: Library;
  header: ReactElement | null;
  width: number;
  selectedScanId: string | null;
  onOpen: (scan: Scan) => void;
}

export function HubList({
  library,
  header,
  width,
  selectedScanId,
  onOpen,
}: HubListProps): ReactElement {
  const { t } = useTranslation("hub");
  const [action, setAction] = useState<{ scan: Scan; step: ScanActionStep } | null>(null);
  const { projects, selectedProject, entries } = library;
  const showOptions = useCallback((scan: Scan) => setAction({ scan, step: "menu" }), []);

  return (
    <>
      <ScanGrid
        entries={entries}
        hasSections={!selectedProject?.isExample}
        width={width}
        selectedScanId={selectedScanId}
        onOpen={onOpen}
        onShowOptions={showOptions}
        header={header}
        emptyState={
          <EmptyState
            illustration={<PlanIllustration size={148} hasTrail />}
            title={t(selectedProject ? "empty.projectTitle" : "empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), icon: "radar", onPress: openScanModePicker }}
          />
        }
      />
      {action && (
        <ScanActionSheets
          {...action}
          projects={projects}
          onStepChange={(step) => setAction({ ...action, step })}
        />
      )}
    </>
  );
}
