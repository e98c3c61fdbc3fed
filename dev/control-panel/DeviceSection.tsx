import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { queryClient } from "~/hooks/queryClient";

import { ControlSection, OptionControl, type ControlSectionProps } from "./controls";

export function DeviceSection({ fakes }: ControlSectionProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { connectionType } = useStore(fakes.network.controls);
  const permissions = useStore(fakes.permissions.controls);
  const { fold } = useStore(fakes.windowFold.controls);

  return (
    <ControlSection title="Device">
      <OptionControl
        label="Network"
        options={["wifi", "cellular", "none"] as const}
        value={connectionType}
        onChange={(value) => fakes.network.controls.setState({ connectionType: value })}
      />
      {(["camera", "location"] as const).map((name) => (
        <OptionControl
          key={name}
          label={`Permission for ${name}`}
          options={["undetermined", "granted", "denied", "blocked"] as const}
          value={permissions[name]}
          onChange={(status) => {
            fakes.permissions.controls.setState({ [name]: status });
            void queryClient.invalidateQueries({ queryKey: ["permission"] });
          }}
        />
      ))}
      <OptionControl
        label="Fold"
        options={["none", "vertical", "horizontal"] as const}
        value={fold?.orientation ?? "none"}
        onChange={(orientation) => {
          const offset = (orientation === "vertical" ? width : height) / 2;
          fakes.windowFold.controls.setState({
            fold: orientation === "none" ? null : { orientation, offset, thickness: 0 },
          });
        }}
      />
    </ControlSection>
  );
}
