import type { IconName } from "~/components/ui/Icon";
import type { AdId } from "~/services/ads";

export const AD_STYLES: Record<AdId, { icon: IconName; isForPro: boolean }> = {
  proReports: { icon: "file-chart-outline", isForPro: true },
  proUnlimited: { icon: "infinity", isForPro: true },
  routerTip: { icon: "router-wireless", isForPro: false },
  walkingTip: { icon: "walk", isForPro: false },
};
