import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { TwoPaneScreen } from "~/components/navigation/TwoPaneScreen";
import type { IconName } from "~/components/ui/Icon";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import type { ImportProblem } from "~/hooks/plan/useImportTask";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { MAX_PLAN_FILE_BYTES } from "~/lib/limits";
import type { ImageSource } from "~/services/imageImporter";
import { mergeClasses } from "~/theme/mergeClasses";

import { ImportProblemNotice } from "./ImportProblemNotice";
import { SourceIllustration } from "./SourceIllustration";

/** In a shorter window, a single column has room for the sources only. */
const MIN_HEIGHT_WITH_ILLUSTRATION = 660;

const SOURCES: { source: ImageSource; icon: IconName }[] = [
  { source: "photos", icon: "image-outline" },
  { source: "files", icon: "file-document-outline" },
  { source: "camera", icon: "camera-outline" },
];

interface SourceStepProps {
  header: ReactNode;
  heading: string;
  problem: ImportProblem | null;
  onPick: (source: ImageSource) => void;
}

export function SourceStep({ header, heading, problem, onPick }: SourceStepProps): ReactElement {
  const { t } = useTranslation("plan");
  const insets = useSafeAreaInsets();
  const { height, isMedium: hasTwoColumns } = useWindowLayout();
  const fold = useFold();

  const introduction = (
    <>
      {(hasTwoColumns || height >= MIN_HEIGHT_WITH_ILLUSTRATION) && <SourceIllustration />}
      <View className="gap-1.5">
        <Text variant="heading" className="text-center">
          {heading}
        </Text>
        {problem === null && (
          <Text className="text-center text-secondary">{t("source.message")}</Text>
        )}
      </View>
    </>
  );
  const sources = (
    <>
      {problem && <ImportProblemNotice problem={problem} />}
      <ListGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`source.${source}`)}
            description={t(`source.${source}Description`)}
            onPress={() => onPick(source)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" className="text-center text-tertiary">
        {t("source.limits", { maxMegabytes: MAX_PLAN_FILE_BYTES / 1e6 })}
      </Text>
    </>
  );
  if (fold?.orientation === "horizontal") {
    return <TwoPaneScreen header={header} primaryPane={introduction} secondaryPane={sources} />;
  }

  const columnClasses = mergeClasses(
    "justify-center gap-4",
    hasTwoColumns && "max-w-[440px] flex-1",
  );
  return (
    <Screen>
      {header}
      <ScrollView
        contentContainerClassName={mergeClasses(
          "grow justify-center px-5 pt-2",
          hasTwoColumns ? "flex-row gap-10" : "gap-5",
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className={mergeClasses(columnClasses, "grow")}>{introduction}</View>
        <View className={columnClasses}>{sources}</View>
      </ScrollView>
    </Screen>
  );
}
