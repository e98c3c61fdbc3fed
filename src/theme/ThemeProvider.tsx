import { vars } from "nativewind";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { COLORS, type ColorScheme, type ThemeColors } from "./colors";

function createColorVariables(colors: ThemeColors): Record<string, string> {
  const entries = Object.entries(colors).map(([name, hexColor]) => {
    const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
    return [`--${name}`, channels.join(" ")];
  });
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

const ColorSchemeContext = createContext<ColorScheme>("dark");

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent. Nest one to fix the scheme of a subtree, such as controls over the camera. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
