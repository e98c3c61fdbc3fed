import type { StyleProp, ViewStyle } from "react-native";

/** "needsInstall" means that Google Play Services for AR is missing or too old. */
export type ArAvailability = "ready" | "needsInstall" | "unsupported";

export type TrackingState = "normal" | "limited" | "unavailable";

export type TrackingReason =
  | "initializing"
  | "excessiveMotion"
  | "insufficientFeatures"
  | "insufficientLight"
  | "relocalizing";

/** The world frame is right-handed, in meters, with y up and its origin near the first pose. */
export interface ArPose {
  /** Time of receipt in epoch milliseconds. */
  timeMs: number;
  trackingState: TrackingState;
  /** Null while `trackingState` is "normal". */
  trackingReason: TrackingReason | null;
  position: { x: number; y: number; z: number };
  /** The unit vector along which the rear camera looks. */
  direction: { x: number; y: number; z: number };
  /** Column-major camera-to-world matrix, with x right and y up on the screen, looking down -z. */
  cameraMatrix: readonly number[];
  /** Column-major projection matrix for the current size of the camera view. */
  projectionMatrix: readonly number[];
  /** The y of the detected floor under the phone, or null while none is detected there. */
  floorY: number | null;
}

/** The count of numbers per point in `ArPointBatch.values`. */
export const AR_POINT_STRIDE = 4;

export interface ArPointBatch {
  source: "depth" | "features";
  /** x, y, z in the world frame and a confidence from 0 to 1, for at most 2,000 points. */
  values: Float32Array;
}

export type ArSessionEvent =
  /** Another app, a call or multitasking took the camera. */
  | { type: "interrupted" }
  | { type: "interruptionEnded" }
  /** The system discarded its map, so later poses are in a new world frame. */
  | { type: "worldFrameLost" }
  /** The session has stopped, and only `start` revives it. */
  | { type: "failed"; message: string };

export interface MotionSample {
  timeMs: number;
  rotationRateDegPerS: number;
  /** Points down, in the phone's axes, where +z points out of the screen. */
  gravity: { x: number; y: number; z: number };
}

export interface ArPhoto {
  /** An upright JPEG in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

/** Each `subscribe` method returns a function that unsubscribes. */
export interface ArTracking {
  getAvailability(): Promise<ArAvailability>;
  /** Opens the system's install prompt. Read `getAvailability` again once the app is active. */
  requestInstall(): Promise<void>;
  /** Takes the camera and begins a new world frame, also if a session is running. */
  start(): Promise<{ hasDepth: boolean }>;
  /** Releases the camera and keeps the map. */
  pause(): Promise<void>;
  /** Takes the camera again and relocalizes in the world frame from before `pause`. */
  resume(): Promise<void>;
  /** Releases the camera and the map. */
  stop(): Promise<void>;
  takePhoto(): Promise<ArPhoto>;
  /** Poses arrive at frame rate while a camera view is mounted. */
  subscribeToPoses(listener: (pose: ArPose) => void): () => void;
  /** Batches arrive at 5 Hz while tracking is normal. */
  subscribeToPoints(listener: (batch: ArPointBatch) => void): () => void;
  /** Delivers nothing on a device without motion sensors. */
  subscribeToMotion(listener: (sample: MotionSample) => void): () => void;
  subscribeToEvents(listener: (event: ArSessionEvent) => void): () => void;
}

export interface ArCameraViewProps {
  style?: StyleProp<ViewStyle>;
}
