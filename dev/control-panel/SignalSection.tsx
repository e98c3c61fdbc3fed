import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ControlSection, OptionControl, type ControlSectionProps } from "./controls";

export function SignalSection({ fakes }: ControlSectionProps): ReactElement {
  const { controls } = fakes.signalSource;
  const { isRunning, dbm, ssid, platform } = useStore(controls);

  return (
    <ControlSection title="Signal">
      <OptionControl
        label="Feed"
        options={["running", "stopped"] as const}
        value={isRunning ? "running" : "stopped"}
        onChange={(value) => controls.setState({ isRunning: value === "running" })}
      />
      <OptionControl<number | "simulated">
        label="dBm"
        options={["simulated", -42, -58, -69, -76, -88]}
        value={dbm ?? "simulated"}
        onChange={(value) => controls.setState({ dbm: value === "simulated" ? undefined : value })}
      />
      <OptionControl
        label="Network name"
        options={["HomeNet", "Guest", 'Café, "5G"', "none"]}
        value={ssid ?? "none"}
        onChange={(value) => controls.setState({ ssid: value === "none" ? null : value })}
      />
      <OptionControl
        label="Platform"
        options={["ios", "android"] as const}
        value={platform}
        onChange={(value) => controls.setState({ platform: value })}
      />
    </ControlSection>
  );
}
