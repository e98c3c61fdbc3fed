// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { formatNumber } from "~/lib/units/format";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    interpolationFormatTypeMap: { grouped: number };
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React escapes text itself, and the exports escape it for their own format.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("grouped", (value: number) => formatNumber(value));
