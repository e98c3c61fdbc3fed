import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { showToast } from "~/hooks/toast";
import type { ShortcutDriver } from "~/services/signalSource";

import { ShortcutSteps } from "./ShortcutSteps";

export function ShortcutGuide({ driver }: { driver: ShortcutDriver }): ReactElement {
  const { t } = useTranslation("signal");
  const [areStepsShown, setAreStepsShown] = useState(!driver.hasSignedShortcut);

  function installShortcut(): void {
    driver.install().catch(() => showToast({ tone: "danger", message: t("shortcut.appMissing") }));
  }

  return (
    <>
      <Button icon="tray-arrow-down" label={t("shortcut.install")} onPress={installShortcut} />
      {driver.hasSignedShortcut && <Notice message={t("shortcut.signedHint")} />}
      {areStepsShown ? (
        <ShortcutSteps />
      ) : (
        <ListGroup>
          <ListRow
            icon="format-list-numbered"
            title={t("shortcut.showSteps")}
            onPress={() => setAreStepsShown(true)}
          />
        </ListGroup>
      )}
    </>
  );
}
