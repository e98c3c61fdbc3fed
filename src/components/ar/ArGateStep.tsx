import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Screen } from "~/components/navigation/Screen";
import type { IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

import { ViewfinderIllustration } from "./ViewfinderIllustration";

const MAX_ILLUSTRATION_HEIGHT = 240;
/** A lower window needs its single column for the text and the buttons. */
const COMPACT_MAX_HEIGHT = 600;

const STEP_ILLUSTRATIONS = {
  permission: { icon: "camera-outline", isDisabled: false },
  arCore: { icon: "augmented-reality", isDisabled: false },
  install: { icon: "download", isDisabled: false },
  cameraDenied: { icon: "camera-off-outline", isDisabled: true },
  unsupported: { icon: "cube-off-outline", isDisabled: true },
} satisfies Record<string, { icon: IconName; isDisabled: boolean }>;

interface ArGateStepProps {
  step: keyof typeof STEP_ILLUSTRATIONS;
  actions: ReactNode;
  children: ReactNode;
}

export function ArGateStep({ step, actions, children }: ArGateStepProps): ReactElement {
  const { t } = useTranslation("quickScan");
  const insets = useSafeAreaInsets();
  const { height, isShort } = useWindowLayout();
  const fold = useFold();
  const hasTwoColumns = isShort || fold?.orientation === "vertical";
  const hasTwoRows = !isShort && fold?.orientation === "horizontal";
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const isSplit = hasTwoColumns || hasTwoRows;

  const header = (
    <AppHeader overline={t("gate.overline")} title={t(`gate.${step}.header`)} onBack={goBack} />
  );
  const illustration = (
    <ViewfinderIllustration
      {...STEP_ILLUSTRATIONS[step]}
      height={Math.min(MAX_ILLUSTRATION_HEIGHT, height * (hasTwoColumns ? 0.55 : 0.26))}
    />
  );

  return (
    <Screen hasGrid>
      <View
        className={hasTwoRows ? "flex-1 items-center" : "flex-1 flex-row justify-center"}
        style={{ gap: fold?.thickness }}
      >
        {isSplit && (
          <View
            style={hasTwoRows ? { width: "100%", height: fold.offset - insets.top } : { flex: 1 }}
          >
            {header}
            <View className="w-full max-w-[520px] flex-1 justify-center self-center px-5 pb-8">
              {illustration}
            </View>
          </View>
        )}
        <View className="w-full max-w-[520px] flex-1">
          {!isSplit && header}
          <ScrollView contentContainerClassName="grow justify-center gap-4 px-5 py-3">
            {!isSplit && !isCompact && illustration}
            <View className="gap-1.5">
              <Text role="heading" variant={isCompact ? "heading" : "title"}>
                {t(`gate.${step}.title`)}
              </Text>
              <Text className="text-secondary">{t(`gate.${step}.message`)}</Text>
            </View>
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            {actions}
          </View>
        </View>
      </View>
    </Screen>
  );
}
