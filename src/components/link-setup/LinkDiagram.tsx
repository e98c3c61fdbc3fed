import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { TONE_STYLES } from "~/components/ui/tones";
import { mergeClasses } from "~/theme/mergeClasses";

const DOT_OPACITIES = [0.25, 0.5, 0.75, 1];

interface LinkDiagramProps {
  relayIcon: IconName;
  relayName: string;
  isLive: boolean;
}

/** Shows the way that a reading takes: from the Wi-Fi network, through the system, to the app. */
export function LinkDiagram({ relayIcon, relayName, isLive }: LinkDiagramProps): ReactElement {
  const { t } = useTranslation(["signal", "common"]);
  const { color, borderClass } = TONE_STYLES[isLive ? "success" : "primary"];
  const nodes: { icon: IconName; name: string }[] = [
    { icon: "router-wireless", name: t("setup.wifi") },
    { icon: relayIcon, name: relayName },
    { icon: "radar", name: t("common:appName") },
  ];

  return (
    <View aria-hidden className="mb-2 w-full max-w-[380px] flex-row self-center">
      {nodes.map(({ icon, name }, index) => (
        <Fragment key={icon}>
          {index > 0 && (
            <View className="-mx-2 h-14 flex-1 flex-row items-center justify-evenly">
              {DOT_OPACITIES.map((opacity) => (
                <View
                  key={opacity}
                  className={mergeClasses(
                    "h-1 w-1 rounded-full",
                    isLive ? "bg-success" : "bg-primary",
                  )}
                  style={{ opacity }}
                />
              ))}
            </View>
          )}
          <View className="min-w-[72px] items-center gap-1.5">
            <View
              className={mergeClasses(
                "h-14 w-14 items-center justify-center rounded-md border bg-surface-raised",
                borderClass,
              )}
            >
              <Icon name={icon} size={28} color={color} />
            </View>
            <Text variant="label">{name}</Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
