import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";

const LINKS = [
  { key: "storeLink", url: "https://play.google.com/store/apps/details?id=com.google.ar.core" },
  { key: "policyLink", url: "https://policies.google.com/privacy" },
] as const;

/** The disclosure that Google requires of every app that uses ARCore. */
export function ArCoreNotice(): ReactElement {
  const { t } = useTranslation("quickScan");
  return (
    <Notice icon="google-play" message={t("gate.arCore.disclosure")}>
      {LINKS.map(({ key, url }) => (
        <Button
          key={key}
          variant="secondary"
          size="compact"
          icon="open-in-new"
          label={t(`gate.arCore.${key}`)}
          onPress={() => void openURL(url)}
        />
      ))}
    </Notice>
  );
}
