import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { playHaptic } from "~/hooks/haptics";
import { showToast } from "~/hooks/toast";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { MAX_PHOTO_COUNT } from "~/lib/limits";
import { canAddPhoto } from "~/lib/photos/importPhoto";
import { useServices } from "~/services/ServicesContext";

/** Pins a photo of the camera's view to the place where the user stands. */
export function useTakePhoto(session: CaptureSession): {
  takePhoto: () => void;
  isTakingPhoto: boolean;
} {
  const { t } = useTranslation("capture");
  const { arTracking } = useServices();

  async function capturePhoto(): Promise<void> {
    const photoCount = session.store.getState().content?.photos.length ?? 0;
    if (!canAddPhoto(photoCount))
      return showToast({ message: t("photo.limit", { count: MAX_PHOTO_COUNT }) });
    const position = session.getPosition();
    if (position === null) return showToast({ message: t("noPosition") });
    const photo = await arTracking.takePhoto().catch(() => null);
    if (photo === null) return showToast({ tone: "danger", message: t("photo.failed") });
    await session.storePhoto(photo.uri, position);
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(t("photo.count", { count: photoCount + 1 }));
  }

  const { mutate, isPending } = useMutation({ mutationFn: capturePhoto });
  return { takePhoto: () => mutate(), isTakingPhoto: isPending };
}
