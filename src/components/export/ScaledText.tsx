import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { COLORS } from "~/theme/colors";
import { FONT_FAMILIES } from "~/theme/fonts";

const DEFAULT_LINE_HEIGHT_RATIO = 1.3;

interface ScaledTextProps extends TextProps {
  size: number;
  lineHeight?: number;
  family?: keyof typeof FONT_FAMILIES;
  color?: string;
}

/** Text in a picture of a document. It follows neither the theme nor the system text size. */
export function ScaledText({
  size,
  lineHeight = size * DEFAULT_LINE_HEIGHT_RATIO,
  family = "display",
  color = COLORS.light.text,
  style,
  ...props
}: ScaledTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: FONT_FAMILIES[family], fontSize: size, lineHeight, color }, style]}
      {...props}
    />
  );
}
