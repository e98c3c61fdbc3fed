import type { Size } from "~/lib/geometry/types";
import { COLORS } from "~/theme/colors";

import { FONT_FACES_CSS } from "../fontFaces.generated";
import { PAGE_MARGINS } from "./paper";
import { TEXT_STYLES } from "./textBlocks";

/** The space around the pages in the preview. */
export const PREVIEW_MARGIN = 32;

const { light, dark } = COLORS;
const DISPLAY_FONT = `"Chakra Petch",sans-serif`;
const RULE = `1px solid ${light.surfacePressed}`;

const TEXT_CSS = `
${Object.entries(TEXT_STYLES)
  .map(
    ([name, style]) => `.${name}{font-size:${style.fontSize}px;line-height:${style.lineHeight}px}`,
  )
  .join("")}
p{white-space:pre}
.title,.heading,.subheading{font-family:${DISPLAY_FONT};font-weight:700}
.body,.caption{color:${light.textSecondary}}
.strong{font-weight:600}
.label,.overline{font:600 9px/13px ${DISPLAY_FONT};letter-spacing:1px;text-transform:uppercase;color:${light.textTertiary};fill:${light.textTertiary}}
.overline{font-size:10px;letter-spacing:2.4px;color:${light.primary}}
.truncated{overflow:hidden;text-overflow:ellipsis;white-space:nowrap}
.notice{color:${light.warning};font-weight:600}
svg text{font-family:${DISPLAY_FONT};font-weight:700;text-anchor:middle}`;

const FIGURE_CSS = `
figure{position:relative;width:fit-content;border-radius:10px;overflow:hidden}
figure:after{content:"";position:absolute;top:0;right:0;bottom:0;left:0;border:1px solid ${light.border};border-radius:10px}
figure img{display:block;object-fit:contain;background:${light.surfacePressed}}
.map{display:block}
figcaption{display:flex;align-items:center;gap:6px;padding:0 12px;background:${light.surfaceRaised};font:600 10px ${DISPLAY_FONT};white-space:nowrap}
figcaption i{margin-left:auto;color:${light.textTertiary}}
.scale-bar{flex:none;height:6px;border:1.5px solid ${light.text};border-top:0}
.symbol{display:block;flex:none}
.swatch{display:block;width:12px;height:12px;border-radius:3px}
.key{display:flex;align-items:center;gap:16px;height:100%;white-space:nowrap}
.key>span{display:flex;align-items:center;gap:5px}
.color-bar{display:flex;gap:16px;padding-top:17px;white-space:nowrap}
.color-bar>div{position:relative;flex:1;height:12px;border-radius:6px}
.color-bar b,.color-bar i{position:absolute;top:16px;font:600 10px/13px ${DISPLAY_FONT}}
.color-bar i{top:-17px}
.color-bar u{position:absolute;top:-3px;width:2px;height:18px;margin-left:-1px;background:${light.text}}
.histogram{display:block}
.histogram text{font-size:10px;font-weight:600;fill:${light.textTertiary}}
.histogram .count{text-anchor:start}
.histogram .axis{stroke:${light.surfacePressed}}
.histogram .target{stroke:${light.text};stroke-dasharray:3 2}
.histogram .target-label{fill:${light.text}}`;

const BLOCK_CSS = `
.row{display:flex;align-items:center;justify-content:space-between;height:100%;border-bottom:${RULE}}
.row.label{border-bottom:1.5px solid ${light.text};white-space:nowrap}
.grid{position:relative}
.cell{position:absolute;top:0}
.pin-line{position:relative;padding-left:30px}
.pin-line>.symbol{position:absolute;top:-1px;left:0}
.share-bar{display:flex;gap:2px;height:20px;border-radius:6px;overflow:hidden}
.status-card{display:flex;align-items:center;gap:24px;height:100%;padding:0 22px;border:1px solid ${light.border};border-bottom-width:3px;border-radius:16px;background:${light.surfaceRaised}}
.gauge{flex:none}
.gauge circle{fill:none;stroke:${light.border};stroke-width:9}
.gauge .label{font-size:8px}
.good .arc{stroke:#17A67C}.partial .arc{stroke:#F5903A}.poor .arc{stroke:#D8413C}
.key-figures{display:grid;grid-template-columns:repeat(4,1fr);height:100%;border:1px solid ${light.border};border-radius:16px}
.key-figures div{display:flex;flex-direction:column;justify-content:center;padding-left:22px;border-left:${RULE}}
.key-figures div:nth-child(4n+1){border-left:0}
.key-figures div:nth-child(n+5){border-top:${RULE}}
.key-figures b{font:700 21px/26px ${DISPLAY_FONT}}`;

const COVER_CSS = `
.cover{display:flex;flex-direction:column}
.cover-band{position:relative;padding:52px ${PAGE_MARGINS.side}px 112px;overflow:hidden;background:${dark.background};color:${dark.text}}
.cover-band>*{position:relative}
.cover-band .waves{position:absolute;top:0;right:0}
.brand{display:flex;align-items:center;gap:9px;margin-bottom:84px;font:700 15px ${DISPLAY_FONT};letter-spacing:3px;text-transform:uppercase}
.cover .overline{font-size:12px;letter-spacing:3px;color:${dark.primary}}
h1{margin:10px 0 8px;font-family:${DISPLAY_FONT};font-weight:700;line-height:1.12;overflow-wrap:anywhere}
.cover .notice{margin-top:8px;font-size:12px;color:${dark.warning}}
.subtitle{font-size:19px;line-height:27px;color:${dark.textSecondary};overflow-wrap:anywhere}
.hero{position:relative;flex:1;margin:-72px ${PAGE_MARGINS.side}px 0;border:1px solid ${light.border};border-bottom-width:3px;border-radius:16px;background:#fff;overflow:hidden}
.hero .map{position:absolute;width:100%;height:100%}
.facts{display:grid;grid-template-columns:1fr 1fr;gap:14px 28px;padding:28px ${PAGE_MARGINS.side}px 52px}
.facts>div{min-width:0;padding-top:10px;border-top:${RULE}}
.facts dd{margin-top:2px;font-size:13px;line-height:19px;font-weight:600;overflow-wrap:anywhere}
.facts .wide{grid-column:1/3}
.facts .body{font-weight:400}`;

export function createReportCss(page: Size): string {
  const { top, side } = PAGE_MARGINS;
  return `${FONT_FACES_CSS}
@page{margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:none}
body{font-family:Sora,sans-serif;color:${light.text};font-variant-ligatures:none}
b,i{font-style:normal;font-weight:inherit}
.definitions{position:absolute;width:0;height:0}
.page{position:relative;width:${page.width}px;height:${page.height}px;overflow:hidden;background:#fff;break-inside:avoid}
.page+.page{break-before:page}
@media screen{.page{margin:8px auto ${PREVIEW_MARGIN}px;border-radius:8px;box-shadow:0 0 0 2px ${light.borderStrong}55}}
main{position:absolute;top:${top}px;left:${side}px;right:${side}px}
main>div{position:absolute;width:100%}
header,footer{position:absolute;left:${side}px;right:${side}px;display:flex;justify-content:space-between;gap:24px;white-space:nowrap}
header{top:32px;padding-bottom:8px;border-bottom:${RULE}}
footer{bottom:28px}
${TEXT_CSS}${FIGURE_CSS}${BLOCK_CSS}${COVER_CSS}`;
}
