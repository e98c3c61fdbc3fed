import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import type { HeightRange, Storey } from "~/lib/point-cloud/storeys";
import { mergeClasses } from "~/theme/mergeClasses";

interface StoreyPickerProps {
  storeys: readonly Storey[];
  slice: HeightRange | null;
  onSliceChange: (slice: HeightRange | null) => void;
}

/** A column like the buttons of an elevator, with the highest storey first. */
export function StoreyPicker({ storeys, slice, onSliceChange }: StoreyPickerProps): ReactElement {
  const { t } = useTranslation("cloud");
  const options = [null, ...[...storeys].reverse()];
  return (
    <View
      role="radiogroup"
      aria-label={t("storey.label")}
      className="absolute right-3 top-1 max-h-[90%] overflow-hidden rounded-lg border border-border bg-surface"
    >
      <ScrollView alwaysBounceVertical={false} showsVerticalScrollIndicator={false}>
        {options.map((storey) => (
          <Touchable
            key={storey?.number ?? 0}
            role="radio"
            accessibilityLabel={
              storey ? t("storey.name", { number: storey.number }) : t("storey.allLabel")
            }
            aria-checked={storey === slice}
            className={mergeClasses(
              "h-11 w-11 items-center justify-center",
              storey === slice && "bg-primary/15",
            )}
            onPress={() => onSliceChange(storey)}
          >
            <Text
              variant="control"
              className={storey === slice ? "text-primary-strong" : "text-secondary"}
            >
              {storey?.number ?? t("storey.all")}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
