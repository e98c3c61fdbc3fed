import { Canvas } from "@react-three/fiber";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useArStatus } from "~/hooks/ar/arStatus";
import { useArSession } from "~/hooks/ar/useArSession";
import { useServices } from "~/services/ServicesContext";

import { CameraFailure } from "./CameraFailure";
import { POSE_CAMERA_OPTIONS, PoseCamera } from "./PoseCamera";

/** Shaders soften their own edges, which costs less than multisampling the whole screen. */
const GL_OPTIONS = { alpha: true, antialias: false };

interface ArSceneProps {
  /** Fiber nodes in world coordinates. Colors are written to the screen without conversion. */
  children?: ReactNode;
}

/** Fills its parent with the camera image and a transparent canvas that follows the phone. */
export function ArScene({ children }: ArSceneProps): ReactElement {
  const { arTracking, ArCameraView } = useServices();
  const isTracking = useArStatus((status) => status.trackingState === "normal");
  const hasFailed = useArStatus((status) => status.hasFailed);
  useArSession();

  return (
    <View className="absolute inset-0 overflow-hidden bg-black">
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <ArCameraView style={StyleSheet.absoluteFill} />
        <Canvas flat linear frameloop="demand" camera={POSE_CAMERA_OPTIONS} gl={GL_OPTIONS}>
          <PoseCamera subscribeToPoses={arTracking.subscribeToPoses} />
          <group visible={isTracking}>{children}</group>
        </Canvas>
      </View>
      {hasFailed && <CameraFailure />}
    </View>
  );
}
