import type { ColorSettings } from "~/lib/database/records";
import type { MapDescription } from "~/lib/map/mapDescription";

import { describeColorBar } from "../colorBar";
import { markup, type Markup } from "../markup";
import {
  NO_SIGNAL_LABEL,
  renderDots,
  renderInlinePin,
  renderInlineSymbol,
  renderTrail,
} from "../svg/mapSymbols";
import type { Block } from "./paginate";
import type { ReportContext } from "./reportData";

const COLOR_BAR_HEIGHT = 52;
const KEY_HEIGHT = 26;

interface KeyEntry {
  symbol: Markup;
  label: string;
}

export function renderSwatch(background: string): Markup {
  return markup`<span class="swatch" style="background:${background}"></span>`;
}

export function createColorBar({ t, targetDbm }: ReportContext, settings: ColorSettings): Block {
  const { stops, ticks, target } = describeColorBar(settings, targetDbm);
  const gradient = stops.map(({ color, offset }) => `${color} ${offset * 100}%`).join(",");
  const tickLabels = ticks.map(
    ({ label, offset }) =>
      markup`<b style="left:${offset * 100}%;transform:translateX(${-offset * 100}%)">${label}</b>`,
  );
  const targetMarker =
    target &&
    markup`<u style="left:${target.offset * 100}%"></u><i style="left:${target.offset * 100}%;transform:translateX(${-target.offset * 100}%)">${t("legend.target")} ${target.label}</i>`;
  return {
    markup: markup`<div class="color-bar"><span class="label">${t("legend.signal")}</span><div style="background:linear-gradient(90deg,${gradient})">${tickLabels}${targetMarker}</div></div>`,
    height: COLOR_BAR_HEIGHT,
  };
}

/** Lists the symbols that `description` draws. */
export function listKeyEntries({ t }: ReportContext, description: MapDescription): KeyEntry[] {
  const symbols = [
    ["accessPoint", description.accessPoints, renderInlinePin("accessPoint", "1")],
    ["reading", description.readings, renderInlineSymbol(renderDots([{ x: 4, y: 0 }], 2))],
    ["trail", description.trailSegments, renderInlineSymbol(renderTrail("M-9 4l7-8l11 6"))],
    ["photo", description.photos, renderInlinePin("photo", "1")],
    ["noSignal", description.noSignalMarkers, renderInlinePin("noSignal", NO_SIGNAL_LABEL)],
  ] as const;
  return symbols
    .filter(([, items]) => items.length > 0)
    .map(([name, , symbol]) => ({ symbol, label: t(`legend.${name}`) }));
}

export function createKey(entries: readonly KeyEntry[]): Block {
  const items = entries.map(({ symbol, label }) => markup`<span>${symbol}${label}</span>`);
  return { markup: markup`<div class="key caption">${items}</div>`, height: KEY_HEIGHT };
}
