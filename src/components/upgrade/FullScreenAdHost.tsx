import { Portal } from "@gorhom/portal";
import { useEffect, useState, type ReactElement } from "react";

import type { FullScreenAd } from "~/services/ads";
import { useServices } from "~/services/ServicesContext";

import { FullScreenAdView } from "./FullScreenAdView";

/** The portal puts the ad above whichever sheet requested it. */
export function FullScreenAdHost(): ReactElement | null {
  const { ads } = useServices();
  const [ad, setAd] = useState<FullScreenAd | null>(null);
  useEffect(() => ads.setPresenter(setAd), [ads]);

  if (ad === null) return null;
  return (
    <Portal>
      <FullScreenAdView key="fullScreenAd" ad={ad} />
    </Portal>
  );
}
