import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import type { ArCameraViewProps } from "~/services/arTracking";
import { useServices } from "~/services/ServicesContext";

import type { FakeArTracking } from "../../dev/fakes/createFakeArTracking";
import type { FakeFileStorage } from "./createFakeFileStorage";

/** Draws nothing. A photo is a few bytes in the fake file storage's cache directory. */
export function FakeArCameraView({ style }: ArCameraViewProps): ReactElement {
  const services = useServices();
  const arTracking = services.arTracking as FakeArTracking;
  const { externalFiles } = services.fileStorage as FakeFileStorage;

  useEffect(
    () =>
      arTracking.attachView({
        takePhoto() {
          const uri = `file:///cache/ar-photo-${externalFiles.size}.jpg`;
          externalFiles.set(uri, new TextEncoder().encode(uri));
          return { uri, width: 1440, height: 1920 };
        },
      }),
    [arTracking, externalFiles],
  );

  return <View testID="ar-camera" style={style} />;
}
