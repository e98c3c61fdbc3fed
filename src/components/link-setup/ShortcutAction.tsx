import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { mergeClasses } from "~/theme/mergeClasses";

/** Matches a bracketed parameter or a single word. */
const TOKEN_PATTERN = /\[[^\]]+\]|\S+/g;

interface ShortcutActionProps {
  icon: IconName;
  /** The action's sentence, with its parameters in square brackets. */
  summary: string;
  isNested?: boolean;
}

function removeBrackets(text: string): string {
  return text.replace(/[[\]]/g, "");
}

/** Draws one action the way that the Shortcuts editor shows it. */
export function ShortcutAction({ icon, summary, isNested }: ShortcutActionProps): ReactElement {
  return (
    <View
      accessible
      aria-label={removeBrackets(summary)}
      className={mergeClasses(
        "flex-row items-center gap-2 rounded-sm border border-border bg-surface-raised p-2",
        isNested && "ml-5",
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-[7px] bg-primary">
        <Icon name={icon} size={15} color="onPrimary" />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-1">
        {summary.match(TOKEN_PATTERN)?.map((token, index) => (
          <Text
            key={index}
            variant="caption"
            className={
              token.startsWith("[")
                ? "overflow-hidden rounded-[6px] bg-primary/15 px-1.5 py-px font-body-bold text-primary-strong"
                : "text-foreground"
            }
          >
            {removeBrackets(token)}
          </Text>
        ))}
      </View>
    </View>
  );
}
