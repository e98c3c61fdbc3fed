import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "~/components/ui/Button";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { Sheet } from "~/components/ui/Sheet";
import { useAddPhoto, type PhotoRequest } from "~/hooks/survey/useAddPhoto";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { usePermission } from "~/hooks/usePermission";
import type { Point } from "~/lib/geometry/types";
import { useServices } from "~/services/ServicesContext";
import { useTheme } from "~/theme/ThemeProvider";

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "photos", icon: "image-multiple-outline" },
] as const;

interface NewPhotoSheetProps {
  session: SurveySession;
  /** Where the photo is pinned. Null closes the sheet. */
  point: Point | null;
  onClose: () => void;
}

export function NewPhotoSheet({ session, point, onClose }: NewPhotoSheetProps): ReactElement {
  const { t } = useTranslation(["survey", "common"]);
  const { colors } = useTheme();
  const { permissions } = useServices();
  const isCameraBlocked = usePermission("camera").status === "blocked";
  const { mutate: addPhoto, isPending, variables: request } = useAddPhoto(session);

  function pickPhoto(source: PhotoRequest["source"]): void {
    if (point) addPhoto({ source, point }, { onSuccess: (isPinned) => isPinned && onClose() });
  }

  return (
    <Sheet isOpen={point !== null} onClose={onClose} title={t("photo.title")}>
      <ListGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`photo.${source}`)}
            disabled={isPending || (source === "camera" && isCameraBlocked)}
            trailing={
              isPending && request.source === source ? (
                <ActivityIndicator color={colors.primary} />
              ) : undefined
            }
            onPress={() => pickPhoto(source)}
          />
        ))}
      </ListGroup>
      {isCameraBlocked && (
        <Notice icon="camera-off-outline" message={t("photo.cameraBlocked")}>
          <Button
            size="compact"
            variant="secondary"
            label={t("common:openSettings")}
            onPress={() => void permissions.openSystemSettings()}
          />
        </Notice>
      )}
    </Sheet>
  );
}
