import { DeviceMotion } from "expo-sensors";

import { selectFloorY } from "~/lib/ar/poseGeometry";
import type { ArPointBatch, ArPose, ArTracking, MotionSample } from "~/services/arTracking";

import { NativeArTracking, type NativePose } from "../../modules/ar-tracking";

const POINT_INTERVAL_MS = 200;
const SENSOR_INTERVAL_MS = 100;

function toPose({ planeYs, trackingReason = null, ...nativePose }: NativePose): ArPose {
  const [backX = 0, backY = 0, backZ = 0, , x = 0, y = 0, z = 0] = nativePose.cameraMatrix.slice(8);
  return {
    ...nativePose,
    trackingReason,
    timeMs: Date.now(),
    position: { x, y, z },
    direction: { x: -backX, y: -backY, z: -backZ },
    floorY: selectFloorY(planeYs, y),
  };
}

function subscribeToMotion(listener: (sample: MotionSample) => void): () => void {
  const subscriptionPromise = DeviceMotion.isAvailableAsync().then((isAvailable) => {
    if (!isAvailable) return null;
    DeviceMotion.setUpdateInterval(SENSOR_INTERVAL_MS);
    return DeviceMotion.addListener(({ rotationRate, accelerationIncludingGravity: gravity }) => {
      // Android omits a field until its sensor has reported once.
      if (!rotationRate || !gravity) return;
      const { alpha, beta, gamma } = rotationRate;
      listener({
        timeMs: Date.now(),
        rotationRateDegPerS: Math.hypot(alpha, beta, gamma),
        gravity,
      });
    });
  });
  return () => void subscriptionPromise.then((subscription) => subscription?.remove());
}

export function createDeviceArTracking(): ArTracking {
  let pointSource: ArPointBatch["source"] = "features";

  return {
    subscribeToMotion,
    getAvailability: () => NativeArTracking.getAvailabilityAsync(),
    requestInstall: () => NativeArTracking.requestInstallAsync(),
    pause: () => NativeArTracking.pauseAsync(),
    resume: () => NativeArTracking.resumeAsync(),
    stop: () => NativeArTracking.stopAsync(),
    takePhoto: () => NativeArTracking.takePhotoAsync(),

    async start() {
      const hasDepth = await NativeArTracking.startAsync();
      pointSource = hasDepth ? "depth" : "features";
      return { hasDepth };
    },

    subscribeToPoses(listener) {
      const subscription = NativeArTracking.addListener("onPose", (pose) => listener(toPose(pose)));
      return () => subscription.remove();
    },

    subscribeToEvents(listener) {
      const subscription = NativeArTracking.addListener("onSessionEvent", listener);
      return () => subscription.remove();
    },

    // Points are polled, because an Android event cannot carry bytes.
    subscribeToPoints(listener) {
      let isSubscribed = true;
      const timer = setInterval(async () => {
        const { buffer, byteOffset, byteLength } = await NativeArTracking.takePointsAsync();
        if (!isSubscribed || byteLength === 0) return;
        const valueCount = byteLength / Float32Array.BYTES_PER_ELEMENT;
        listener({ source: pointSource, values: new Float32Array(buffer, byteOffset, valueCount) });
      }, POINT_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },
  };
}
