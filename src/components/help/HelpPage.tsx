import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ScrollScreen } from "~/components/navigation/Screen";

export function HelpPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation("help");
  return (
    <ScrollScreen header={<AppHeader overline={t("overline")} title={title} onBack={goBack} />}>
      {children}
    </ScrollScreen>
  );
}
