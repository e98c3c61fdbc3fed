import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Touchable, type TouchableProps } from "./Touchable";

const CARD_CLASSES =
  "overflow-hidden rounded-md border border-b-[3px] border-border border-b-shadow bg-surface";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

interface TouchableCardProps extends TouchableProps {
  isSelected?: boolean;
}

export function TouchableCard({
  isSelected,
  className,
  ...props
}: TouchableCardProps): ReactElement {
  return (
    <Touchable
      aria-selected={isSelected}
      className={mergeClasses(
        CARD_CLASSES,
        isSelected && "border-primary border-b-primary",
        className,
      )}
      {...props}
    />
  );
}
