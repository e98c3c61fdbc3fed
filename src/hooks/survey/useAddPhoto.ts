import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { playHaptic } from "~/hooks/haptics";
import { usePermission } from "~/hooks/usePermission";
import { createAddEdit } from "~/lib/floor-plan/surveyEditFactories";
import type { Point } from "~/lib/geometry/types";
import { importPhoto } from "~/lib/photos/importPhoto";
import { useServices } from "~/services/ServicesContext";

import type { SurveySession } from "./useSurveySession";

export interface PhotoRequest {
  source: "camera" | "photos";
  point: Point;
}

/** Resolves to whether a photo was pinned, which it is not if the user cancels or denies the camera. */
export function useAddPhoto({
  content,
  editor,
}: SurveySession): UseMutationResult<boolean, Error, PhotoRequest> {
  const services = useServices();
  const cameraPermission = usePermission("camera");
  return useMutation({
    async mutationFn({ source, point }) {
      if (source === "camera" && (await cameraPermission.request()) !== "granted") return false;
      const file = await services.imageImporter.pickFile(source);
      if (file === null) return false;
      const photo = await importPhoto(services, content.scan.id, file.uri, { ...point, z: 0 });
      const isStored = await editor.commitEdit(() => createAddEdit({ photos: [photo] }));
      if (isStored) playHaptic("impact");
      else await services.fileStorage.deletePath(photo.uri);
      return isStored;
    },
  });
}
