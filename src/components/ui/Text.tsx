import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

const VARIANT_CLASSES = {
  title: "font-display-bold text-[26px] leading-[32px] text-foreground",
  heading: "font-display-bold text-[19px] leading-[24px] text-foreground",
  figure: "font-display-bold text-[21px] leading-[26px] text-foreground",
  overline: "font-display text-[11px] uppercase leading-[15px] tracking-[2.6px] text-primary",
  label: "font-display text-[11px] uppercase leading-[15px] tracking-[1px] text-tertiary",
  control: "font-display text-[13px] leading-[18px] tracking-[0.5px] text-foreground",
  strong: "font-body-bold text-[14px] leading-[20px] text-foreground",
  body: "font-body text-[14px] leading-[21px] text-foreground",
  caption: "font-body text-[13px] leading-[19px] text-secondary",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Running text follows the system text size further than the display type inside controls. */
const RUNNING_TEXT_VARIANTS: readonly TextVariant[] = ["strong", "body", "caption"];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

/**
 * iOS shrinks only the font to fit. A fixed line height that exceeds the frame by a rounding error
 * therefore never fits, and the text drops to 4 pt.
 */
function removeLineHeight(classes: string): string {
  return classes.replace(/\bleading-\S+/g, "");
}

export function Text({ variant = "body", className, ...props }: TextProps): ReactElement {
  const classes = mergeClasses(VARIANT_CLASSES[variant], className);
  return (
    <NativeText
      maxFontSizeMultiplier={RUNNING_TEXT_VARIANTS.includes(variant) ? 2 : 1.3}
      className={props.adjustsFontSizeToFit ? removeLineHeight(classes) : classes}
      {...props}
    />
  );
}
