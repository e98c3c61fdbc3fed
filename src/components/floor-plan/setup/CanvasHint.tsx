import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { mergeClasses } from "~/theme/mergeClasses";

interface CanvasHintProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
}

/** Floats at the top of a canvas, so that a change of text never moves the plan under a finger. */
export function CanvasHint({ icon, message, isWarning = false }: CanvasHintProps): ReactElement {
  return (
    <View className="pointer-events-none absolute left-3 right-3 top-1 items-center">
      <View
        aria-live="polite"
        className={mergeClasses(
          "max-w-full flex-row items-center gap-2 rounded-md border bg-surface px-3 py-1.5",
          isWarning ? "border-warning" : "border-border",
        )}
      >
        <Icon name={icon} size={16} color={isWarning ? "warning" : "primary"} />
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="shrink text-foreground">
          {message}
        </Text>
      </View>
    </View>
  );
}
