import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "~/components/ui/Chip";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Text } from "~/components/ui/Text";
import type { Services } from "~/services/services";

import type { FakeServices } from "../fakes/createFakeServices";

export interface ControlSectionProps {
  fakes: FakeServices;
  services: Services;
}

export function ControlSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

interface OptionControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: OptionControlProps<Value>): ReactElement {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {options.map((option) => (
          <Chip
            key={String(option)}
            label={String(option)}
            accessibilityLabel={`${label}: ${option}`}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
