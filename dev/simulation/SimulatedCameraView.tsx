import { Canvas, useThree } from "@react-three/fiber";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { POSE_CAMERA_OPTIONS, PoseCamera } from "~/components/ar/PoseCamera";
import type { ArCameraViewProps } from "~/services/arTracking";
import { useServices } from "~/services/ServicesContext";

import type { FakeArTracking } from "../fakes/createFakeArTracking";
import { buildShadowMesh, buildWorldMesh } from "./buildWorldMesh";
import { createProjectionMatrix } from "./createPose";
import { SHADOW_SHADERS, WORLD_SHADERS } from "./worldShaders";

const SKY_COLOR = "#C2DBED";
const GL_OPTIONS = { alpha: false };

function World({ arTracking }: { arTracking: FakeArTracking }): ReactElement {
  const [world] = useState(buildWorldMesh);
  const [shadows] = useState(buildShadowMesh);
  const getState = useThree((state) => state.get);
  const aspectRatio = useThree(({ size }) => size.width / size.height);

  useLayoutEffect(
    () =>
      arTracking.attachView({
        projectionMatrix: createProjectionMatrix(aspectRatio),
        takePhoto() {
          const { gl, scene, camera } = getState();
          // The drawing buffer is readable only in the task that drew it.
          gl.render(scene, camera);
          const { width, height } = gl.domElement;
          return { uri: gl.domElement.toDataURL("image/jpeg"), width, height };
        },
      }),
    [arTracking, aspectRatio, getState],
  );

  return (
    <>
      <color attach="background" args={[SKY_COLOR]} />
      <mesh frustumCulled={false}>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[world.positions, 3]} />
          <bufferAttribute attach="attributes-normal" args={[world.normals, 3]} />
          <bufferAttribute attach="attributes-finish" args={[world.finishes, 4]} />
        </bufferGeometry>
        <shaderMaterial {...WORLD_SHADERS} />
      </mesh>
      <mesh frustumCulled={false}>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[shadows.positions, 3]} />
          <bufferAttribute attach="attributes-footprint" args={[shadows.footprints, 4]} />
        </bufferGeometry>
        <shaderMaterial {...SHADOW_SHADERS} transparent depthWrite={false} />
      </mesh>
    </>
  );
}

/** Draws the simulated house from the fake's pose, in place of the camera image. */
export function SimulatedCameraView({ style }: ArCameraViewProps): ReactElement {
  const arTracking = useServices().arTracking as FakeArTracking;
  return (
    <View style={style}>
      <Canvas flat dpr={1} frameloop="demand" camera={POSE_CAMERA_OPTIONS} gl={GL_OPTIONS}>
        <PoseCamera subscribeToPoses={arTracking.subscribeToPoses} />
        <World arTracking={arTracking} />
      </Canvas>
    </View>
  );
}
