export interface ArTracking {
  isSupported(): Promise<boolean>;
}

export interface ArCameraViewProps {
  testID?: string;
}
