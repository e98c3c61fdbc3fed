import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { Icon } from "~/components/ui/Icon";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { closeUpgradeSheet, useUpgradeSheetStore } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { useProPrice, usePurchase } from "~/hooks/upgrade/usePurchase";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import { FREE_CAPS, type CappedKind } from "~/lib/entitlements/caps";

import { ProBenefits } from "./ProBenefits";
import { PurchaseNotice } from "./PurchaseNotice";

export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation(["upgrade", "common"]);
  const { isOpen, reason } = useUpgradeSheetStore();
  const isPro = useIsPro();
  const { isShort } = useWindowLayout();
  const price = useProPrice(isOpen && !isPro);
  const { state, purchase, restore, retry, reset } = usePurchase();

  function close(): void {
    closeUpgradeSheet();
    reset();
  }

  if (isPro) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={close}
        overline={t("overline")}
        title={t("success.title")}
        footer={<Button label={t("common:continue")} onPress={close} />}
      >
        <EmptyState
          icon="crown-outline"
          illustration={isShort ? <Icon name="crown-outline" size={48} color="pro" /> : undefined}
          tone="pro"
          title={t("success.heading")}
          message={t("success.message")}
          className="py-2"
        />
      </Sheet>
    );
  }

  const cap = reason in FREE_CAPS ? FREE_CAPS[reason as CappedKind] : 0;
  const isWorking = state.status === "working";
  const hasFailed = state.status === "timedOut" || state.status === "refused";
  const buyLabel = price === null ? t("buy") : t("buyWithPrice", { price });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      overline={t("overline")}
      title={t(`title.${reason}`, { cap })}
      footer={
        <>
          <PurchaseNotice state={state} />
          <Button
            icon={hasFailed ? "refresh" : "crown-outline"}
            label={hasFailed ? t("common:retry") : buyLabel}
            isBusy={isWorking}
            onPress={hasFailed ? retry : purchase}
          />
          <Touchable
            accessibilityLabel={t("restore")}
            disabled={isWorking}
            onPress={restore}
            className="-my-1.5 min-h-11 items-center justify-center"
          >
            <Text variant="control" className="text-primary-strong">
              {t("restore")}
            </Text>
          </Touchable>
        </>
      }
    >
      <Text className="text-secondary">{t(cap > 0 ? "capMessage" : "message")}</Text>
      <ProBenefits />
    </Sheet>
  );
}
