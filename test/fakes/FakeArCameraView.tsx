import type { ArCameraViewProps } from "~/services/arTracking";

export function FakeArCameraView(_props: ArCameraViewProps): null {
  return null;
}
