import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoSheet } from "~/components/map/PhotoSheet";
import { NameSheet } from "~/components/ui/NameSheet";
import { Text } from "~/components/ui/Text";
import { playHaptic } from "~/hooks/haptics";
import { useDeleteItem } from "~/hooks/survey/useDeleteItem";
import { useSaveSurvey } from "~/hooks/survey/useSaveSurvey";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import type { Point } from "~/lib/geometry/types";

import { AccessPointListSheet } from "./AccessPointListSheet";
import { AccessPointSheet, type AccessPointTarget } from "./AccessPointSheet";
import { NewPhotoSheet } from "./NewPhotoSheet";

export type SurveySheet =
  | AccessPointTarget
  | { kind: "accessPoints" }
  | { kind: "newPhoto"; point: Point }
  | { kind: "photo"; id: string }
  | { kind: "save" };

interface SurveySheetsProps {
  session: SurveySession;
  openSheet: SurveySheet | null;
  onChange: (sheet: SurveySheet | null) => void;
  onSaved: () => void;
}

export function SurveySheets({
  session,
  openSheet,
  onChange,
  onSaved,
}: SurveySheetsProps): ReactElement {
  const { t } = useTranslation("survey");
  const { scan, readings } = session.content;
  const saveSurvey = useSaveSurvey(scan.id);
  const deleteItem = useDeleteItem(session);
  const closeSheet = (): void => onChange(null);

  const photoId = openSheet?.kind === "photo" ? openSheet.id : null;
  const isAccessPointOpen =
    openSheet?.kind === "accessPoint" || openSheet?.kind === "newAccessPoint";

  function handleSaved(): void {
    playHaptic("success");
    closeSheet();
    onSaved();
  }

  return (
    <>
      <AccessPointListSheet
        session={session}
        isOpen={openSheet?.kind === "accessPoints"}
        onEdit={(id) => onChange({ kind: "accessPoint", id })}
        onClose={closeSheet}
      />
      <AccessPointSheet
        session={session}
        target={isAccessPointOpen ? openSheet : null}
        onClose={closeSheet}
      />
      <NewPhotoSheet
        session={session}
        point={openSheet?.kind === "newPhoto" ? openSheet.point : null}
        onClose={closeSheet}
      />
      <PhotoSheet
        photo={session.map.description.photos.find(({ id }) => id === photoId) ?? null}
        onClose={closeSheet}
        onDelete={(id) => {
          closeSheet();
          deleteItem({ table: "photos", id });
        }}
      />
      <NameSheet
        isOpen={openSheet?.kind === "save"}
        title={t("save.title")}
        initialName={scan.name}
        placeholder={t("save.placeholder")}
        isBusy={saveSurvey.isPending}
        onSubmit={(name) => saveSurvey.mutate(name, { onSuccess: handleSaved })}
        onClose={closeSheet}
      >
        <Text variant="caption">{t(readings.length === 0 ? "save.noReadings" : "save.note")}</Text>
      </NameSheet>
    </>
  );
}
