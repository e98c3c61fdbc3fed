import { createInstance } from "i18next";

import { formatNumber } from "~/lib/units/format";
import { cloud } from "~/locales/en/cloud";
import { common } from "~/locales/en/common";
import { map } from "~/locales/en/map";
import { viewer } from "~/locales/en/viewer";
import { webPage } from "~/locales/en/webPage";

/** The app's own instance would bring every namespace into the page. */
const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { webPage, common, viewer, map, cloud } },
  initAsync: false,
  // Preact inserts every string as a text node.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("grouped", (value: number) => formatNumber(value));

export const t = i18n.getFixedT("en", ["webPage", "common", "viewer", "map", "cloud"]);
export const viewerT = i18n.getFixedT("en", "viewer");
