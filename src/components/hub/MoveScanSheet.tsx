import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Sheet } from "~/components/ui/Sheet";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import { refreshScan } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import { updateRecord } from "~/lib/database/recordQueries";
import type { Project, Scan } from "~/lib/database/records";

interface MoveScanSheetProps {
  isOpen: boolean;
  scan: Scan;
  destinations: readonly Project[];
  onClose: () => void;
}

export function MoveScanSheet({
  isOpen,
  scan,
  destinations,
  onClose,
}: MoveScanSheetProps): ReactElement {
  const { t } = useTranslation("hub");
  const move = useLibraryMutation(
    async ({ database }, project: Project) => {
      await updateRecord(database, "scans", scan.id, { projectId: project.id });
      await refreshScan(scan.id);
    },
    (_, project) => {
      onClose();
      showToast({ tone: "success", message: t("scan.moved", { name: project.name }) });
    },
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={scan.name} title={t("scan.moveTitle")}>
      <ListGroup>
        {destinations.map((project) => (
          <ListRow
            key={project.id}
            icon="folder-outline"
            title={project.name}
            disabled={move.isPending}
            onPress={() => move.mutate(project)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
