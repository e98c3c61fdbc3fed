import type { ArCameraViewProps } from "~/services/arTracking";

export function ArCameraView(_props: ArCameraViewProps): null {
  return null;
}
