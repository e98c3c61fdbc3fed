import { format as formatDate } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { reportWriteError } from "~/hooks/reportWriteError";
import { createCaptureSession, type CaptureSession } from "~/lib/capture/captureSession";
import type { CaptureMode } from "~/lib/capture/captureState";
import { createId } from "~/lib/database/createId";
import type { RecorderOptions, SurfaceRecorder } from "~/lib/point-cloud/surfaceRecorder";
import { useServices } from "~/services/ServicesContext";

/** Returns one session, and the recorder of its points, for the lifetime of the component. */
export function useCaptureSession<Recorder extends SurfaceRecorder | null>(
  mode: CaptureMode,
  createRecorder: (options: RecorderOptions) => Recorder,
): { session: CaptureSession; recorder: Recorder } {
  const { t } = useTranslation(["capture", "common", "hub"]);
  const services = useServices();

  const [capture] = useState(() => {
    const id = createId();
    const date = formatDate(Date.now(), "MMM d, p");
    const name = t("defaultName", { mode: t(`common:mode.${mode}`), date });
    const recorder = createRecorder({ ...services, scanId: id });
    const session = createCaptureSession({
      services,
      newScan: { id, mode, name, defaultProjectName: t("hub:defaultProjectName") },
      surfaceRecorder: recorder,
      getNowMs: () => Date.now(),
      onWriteError: reportWriteError,
    });
    return { session, recorder };
  });
  return capture;
}
