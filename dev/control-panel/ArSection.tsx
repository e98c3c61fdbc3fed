import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "~/components/ui/Button";
import type { IconName } from "~/components/ui/Icon";
import { IconButton } from "~/components/ui/IconButton";
import { AR_AVAILABILITY_KEY } from "~/hooks/ar/useArReadiness";
import { queryClient } from "~/hooks/queryClient";

import { ROUTE_NAMES } from "../simulation/routes";
import type { Steering } from "../simulation/steerPose";
import { ControlSection, OptionControl, type ControlSectionProps } from "./controls";

const STEERING_BUTTONS: { label: string; icon: IconName; steering: Steering }[] = [
  { label: "Turn left", icon: "rotate-left", steering: { turnRadians: -0.35 } },
  { label: "Step forward", icon: "arrow-up-bold", steering: { forwardM: 0.3 } },
  { label: "Step back", icon: "arrow-down-bold", steering: { forwardM: -0.3 } },
  { label: "Turn right", icon: "rotate-right", steering: { turnRadians: 0.35 } },
  { label: "Look up", icon: "chevron-double-up", steering: { tiltRadians: 0.2 } },
  { label: "Look down", icon: "chevron-double-down", steering: { tiltRadians: -0.2 } },
];

const SWITCHES = [
  { key: "isWalking", label: "Walking" },
  { key: "isSwinging", label: "Swinging the phone" },
  { key: "isInterrupted", label: "Interrupted by a call" },
  { key: "canRelocalize", label: "Finds its frame after an interruption" },
  { key: "hasDepth", label: "Depth sensor" },
] as const;

export function ArSection({ fakes: { arTracking } }: ControlSectionProps): ReactElement {
  const state = useStore(arTracking.controls);
  const { setState } = arTracking.controls;

  return (
    <ControlSection title="AR tracking">
      <OptionControl
        label="Route"
        options={[...ROUTE_NAMES, "manual"] as const}
        value={state.motion === "route" ? state.route : "manual"}
        onChange={(route) =>
          setState(route === "manual" ? { motion: route } : { motion: "route", route })
        }
      />
      <View className="flex-row justify-between">
        {STEERING_BUTTONS.map(({ label, icon, steering }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            onPress={() => arTracking.steer(steering)}
          />
        ))}
      </View>
      <OptionControl
        label="Speed factor"
        options={[0.5, 1, 2, 4]}
        value={state.speedFactor}
        onChange={(speedFactor) => setState({ speedFactor })}
      />
      <OptionControl
        label="Tracking"
        options={
          ["normal", "excessiveMotion", "insufficientFeatures", "insufficientLight"] as const
        }
        value={state.trackingReason ?? "normal"}
        onChange={(reason) => setState({ trackingReason: reason === "normal" ? null : reason })}
      />
      {SWITCHES.map(({ key, label }) => (
        <OptionControl
          key={key}
          label={label}
          options={[true, false]}
          value={state[key]}
          onChange={(value) => setState({ [key]: value })}
        />
      ))}
      <OptionControl
        label="AR support"
        options={["ready", "needsInstall", "unsupported"] as const}
        value={state.availability}
        onChange={(availability) => {
          setState({ availability });
          void queryClient.invalidateQueries({ queryKey: AR_AVAILABILITY_KEY });
        }}
      />
      <Button
        variant="secondary"
        size="compact"
        label="Lose the world frame"
        onPress={arTracking.loseWorldFrame}
      />
      <Button
        variant="secondary"
        size="compact"
        label="Fail the camera"
        onPress={arTracking.fail}
      />
    </ControlSection>
  );
}
