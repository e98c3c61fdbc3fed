import { ChakraPetch_600SemiBold } from "@expo-google-fonts/chakra-petch/600SemiBold";
import { ChakraPetch_700Bold } from "@expo-google-fonts/chakra-petch/700Bold";
import { Sora_400Regular } from "@expo-google-fonts/sora/400Regular";
import { Sora_600SemiBold } from "@expo-google-fonts/sora/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const FONT_SOURCES = {
  ChakraPetch_600SemiBold,
  ChakraPetch_700Bold,
  Sora_400Regular,
  Sora_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Family names for SVG text, which takes no class names. */
export const FONT_FAMILIES = {
  display: "ChakraPetch_600SemiBold",
  displayBold: "ChakraPetch_700Bold",
  body: "Sora_400Regular",
  bodyBold: "Sora_600SemiBold",
} as const;
