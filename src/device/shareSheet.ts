import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";

import type { ShareSheet } from "~/services/shareSheet";

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareFile({ uri, fileName, mimeType, uti }) {
      // An iPad shows the sheet as a popover, which points at `anchor`.
      const { width, height } = Dimensions.get("window");
      const anchor = { x: width / 2, y: height / 2, width: 0, height: 0 };
      return shareAsync(uri, { mimeType, UTI: uti, dialogTitle: fileName, anchor });
    },
  };
}
