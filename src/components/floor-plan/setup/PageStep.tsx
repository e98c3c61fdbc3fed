import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { Text } from "~/components/ui/Text";
import type { ImportProblem } from "~/hooks/plan/useImportTask";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { PdfPage } from "~/lib/floor-plan/planImport";

import { ImportProblemNotice } from "./ImportProblemNotice";
import { PageCard } from "./PageCard";

interface PageStepProps {
  header: ReactNode;
  pages: PdfPage[];
  problem: ImportProblem | null;
  onSelect: (page: PdfPage) => void;
}

export function PageStep({ header, pages, problem, onSelect }: PageStepProps): ReactElement {
  const { t } = useTranslation("plan");
  const insets = useSafeAreaInsets();
  // An even count keeps every card off a fold in the middle.
  const columnCount = useWindowLayout().isMedium ? 4 : 2;

  return (
    <Screen>
      {header}
      <View className="px-5 pb-2">
        {problem ? (
          <ImportProblemNotice problem={problem} />
        ) : (
          <Text className="text-secondary">{t("page.summary", { pageCount: pages.length })}</Text>
        )}
      </View>
      <FlatList
        key={columnCount}
        data={pages}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={(page) => String(page.pageIndex)}
        contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: insets.bottom + 16 }}
        renderItem={({ item: page }) => (
          <View className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
            <PageCard page={page} onPress={() => onSelect(page)} />
          </View>
        )}
      />
    </Screen>
  );
}
