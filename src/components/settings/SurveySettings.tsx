import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SpeedServerSheet } from "~/components/speed-test/SpeedServerSheet";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useSpeedTestUrl } from "~/hooks/speed-test/useSpeedTestUrl";
import { useSettings } from "~/hooks/useSettings";
import { formatDbm } from "~/lib/units/format";

import { CoverageTargetSheet } from "./CoverageTargetSheet";
import { DefaultColorsSheet } from "./DefaultColorsSheet";

export function SurveySettings(): ReactElement {
  const { t } = useTranslation(["settings", "signal", "viewer"]);
  const { targetDbm, defaultColorSettings } = useSettings();
  const feedStatus = useFeedStatus();
  const speedTestUrl = useSpeedTestUrl();
  const [openSheet, setOpenSheet] = useState<"target" | "colors" | "server" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="link-variant"
          title={t("signalLink")}
          description={t(`signal:status.${feedStatus}`)}
          onPress={() => router.push("/link-setup")}
        />
        <ListRow
          icon="target"
          title={t("target.title")}
          description={formatDbm(targetDbm)}
          onPress={() => setOpenSheet("target")}
        />
        <ListRow
          icon="palette-outline"
          title={t("palette.title")}
          description={t(`viewer:palette.name.${defaultColorSettings.paletteId}`)}
          onPress={() => setOpenSheet("colors")}
        />
        <ListRow
          icon="server-network"
          title={t("speedServer.title")}
          description={speedTestUrl ? new URL(speedTestUrl).host : t("speedServer.notSet")}
          onPress={() => setOpenSheet("server")}
        />
      </ListGroup>
      <CoverageTargetSheet isOpen={openSheet === "target"} onClose={closeSheet} />
      <DefaultColorsSheet isOpen={openSheet === "colors"} onClose={closeSheet} />
      <SpeedServerSheet isOpen={openSheet === "server"} onClose={closeSheet} />
    </>
  );
}
