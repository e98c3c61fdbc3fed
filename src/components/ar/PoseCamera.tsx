import { useThree } from "@react-three/fiber";
import { useLayoutEffect } from "react";

import type { ArTracking } from "~/services/arTracking";

/** Pass this as the canvas's `camera`, so that fiber leaves both of its matrices alone. */
export const POSE_CAMERA_OPTIONS = { manual: true, matrixAutoUpdate: false };

/** Gives the canvas's camera the matrices of each pose, and draws one frame for it. */
export function PoseCamera({ subscribeToPoses }: Pick<ArTracking, "subscribeToPoses">): null {
  const getState = useThree((state) => state.get);

  useLayoutEffect(
    () =>
      subscribeToPoses(({ cameraMatrix, projectionMatrix }) => {
        const { camera, invalidate } = getState();
        camera.matrix.fromArray(cameraMatrix);
        camera.position.setFromMatrixPosition(camera.matrix);
        camera.updateMatrixWorld(true);
        camera.projectionMatrix.fromArray(projectionMatrix);
        camera.projectionMatrixInverse.copy(camera.projectionMatrix).invert();
        invalidate();
      }),
    [getState, subscribeToPoses],
  );

  return null;
}
