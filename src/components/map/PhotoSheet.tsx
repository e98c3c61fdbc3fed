import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { MapPhoto } from "~/lib/map/mapDescription";
import { useServices } from "~/services/ServicesContext";

const MAX_HEIGHT_SHARE = 0.5;

type SheetPhoto = Pick<MapPhoto, "id" | "number" | "imagePath">;

interface PhotoSheetProps {
  /** Null closes the sheet. */
  photo: SheetPhoto | null;
  onClose: () => void;
  /** Adds a delete button. */
  onDelete?: (photoId: string) => void;
}

export function PhotoSheet({ photo, onClose, onDelete }: PhotoSheetProps): ReactElement | null {
  const { t } = useTranslation("map");
  const { fileStorage } = useServices();
  const { height: windowHeight } = useWindowLayout();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  // The last photo stays while the sheet fades out.
  const [shownPhoto, setShownPhoto] = useState(photo);
  if (photo && photo.id !== shownPhoto?.id) setShownPhoto(photo);
  if (shownPhoto === null) return null;

  const title = t("photo.title", { number: shownPhoto.number });
  return (
    <Sheet
      isOpen={photo !== null}
      onClose={onClose}
      title={title}
      footer={
        onDelete && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t("photo.delete")}
            onPress={() => onDelete(shownPhoto.id)}
          />
        )
      }
    >
      <View className="items-center overflow-hidden rounded-md bg-background">
        <Image
          accessible
          accessibilityLabel={title}
          source={{ uri: fileStorage.getUri(shownPhoto.imagePath) }}
          contentFit="contain"
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width: "100%", aspectRatio, maxHeight: windowHeight * MAX_HEIGHT_SHARE }}
        />
      </View>
    </Sheet>
  );
}
