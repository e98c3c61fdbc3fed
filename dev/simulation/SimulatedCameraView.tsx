import type { ArCameraViewProps } from "~/services/arTracking";

export function SimulatedCameraView(_props: ArCameraViewProps): null {
  return null;
}
