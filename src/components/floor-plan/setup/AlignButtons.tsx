import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import type { Alignment } from "~/hooks/plan/useAlignment";
import type { AlignmentTool, PlanAdjustment } from "~/lib/floor-plan/planAlignment";

const MOVE_STEP_M = 0.1;

interface FixedAdjustment {
  action:
    | "moveLeft"
    | "moveUp"
    | "moveDown"
    | "moveRight"
    | "rotateLeft"
    | "rotateRight"
    | "shrink"
    | "enlarge";
  icon: IconName;
  amount?: string;
  adjustment: Omit<PlanAdjustment, "pivot">;
}

const FIXED_ADJUSTMENTS: Record<AlignmentTool, FixedAdjustment[]> = {
  move: [
    { action: "moveLeft", icon: "arrow-left", adjustment: { offset: { x: -MOVE_STEP_M, y: 0 } } },
    { action: "moveUp", icon: "arrow-up", adjustment: { offset: { x: 0, y: -MOVE_STEP_M } } },
    { action: "moveDown", icon: "arrow-down", adjustment: { offset: { x: 0, y: MOVE_STEP_M } } },
    { action: "moveRight", icon: "arrow-right", adjustment: { offset: { x: MOVE_STEP_M, y: 0 } } },
  ],
  rotate: [
    { action: "rotateLeft", icon: "rotate-left", amount: "90°", adjustment: { rotationDeg: -90 } },
    { action: "rotateLeft", icon: "rotate-left", amount: "1°", adjustment: { rotationDeg: -1 } },
    { action: "rotateRight", icon: "rotate-right", amount: "1°", adjustment: { rotationDeg: 1 } },
    { action: "rotateRight", icon: "rotate-right", amount: "90°", adjustment: { rotationDeg: 90 } },
  ],
  scale: [
    { action: "shrink", icon: "minus", amount: "10%", adjustment: { scaleFactor: 1 / 1.1 } },
    { action: "shrink", icon: "minus", amount: "1%", adjustment: { scaleFactor: 1 / 1.01 } },
    { action: "enlarge", icon: "plus", amount: "1%", adjustment: { scaleFactor: 1.01 } },
    { action: "enlarge", icon: "plus", amount: "10%", adjustment: { scaleFactor: 1.1 } },
  ],
};

/** Fixed steps of the current tool, for fine work and for anyone who cannot drag. */
export function AlignButtons({ alignment }: { alignment: Alignment }): ReactElement {
  const { t } = useTranslation("plan");
  return (
    <View className="flex-row gap-2">
      {FIXED_ADJUSTMENTS[alignment.tool].map(({ action, icon, amount = "", adjustment }) => (
        <Touchable
          key={action + amount}
          accessibilityLabel={t(`align.${action}`, { amount })}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-sm border border-border bg-surface-raised"
          onPress={() => alignment.adjust(adjustment)}
        >
          <Icon name={icon} size={18} color="primary" />
          {amount ? <Text variant="control">{amount}</Text> : null}
        </Touchable>
      ))}
    </View>
  );
}
