import type { ColorSettings } from "~/lib/database/records";
import { formatLength } from "~/lib/units/format";

import { markup, type Markup } from "../../markup";
import { renderDimensionLine, renderPin, renderTrail } from "../../svg/mapSymbols";
import { createColorBar } from "../legendBlocks";
import { createFigure } from "../mapBlocks";
import type { Section } from "../paginate";
import type { ModelFigure, ReportContext, ReportModel } from "../reportData";
import { createHeading, createSpacer, stackBlocks } from "../textBlocks";

export function renderModelSvg({ images, unitSystem }: ReportContext, figure: ModelFigure): Markup {
  const { size, imageUri, dimensionLines, trailPath, photoPins } = figure;
  return markup`<svg class="map" width="${size.width}" height="${size.height}" viewBox="0 0 ${size.width} ${size.height}">${[
    images.drawImage(imageUri, { x: 0, y: 0, ...size }),
    renderTrail(trailPath),
    dimensionLines.map(({ start, end, lengthM }) =>
      renderDimensionLine(start, end, formatLength(lengthM, unitSystem)),
    ),
    photoPins.map((pin) => renderPin(pin)),
  ]}</svg>`;
}

export function createModelSections(
  context: ReportContext,
  { box, figures, isDamaged }: ReportModel,
  colorSettings: ColorSettings,
): Section[] {
  const { t, unitSystem } = context;
  const dimensions = t("report.model.dimensions", {
    length: formatLength(box.length, unitSystem),
    width: formatLength(box.width, unitSystem),
    height: formatLength(box.height, unitSystem),
  });
  const intro = t(isDamaged ? "report.model.damaged" : "report.model.intro");
  return figures.map((figure) => {
    const picture = renderModelSvg(context, figure);
    return {
      header: createHeading(context, t(`report.model.${figure.viewName}`), intro),
      rows: [
        stackBlocks([
          createFigure(picture, figure.size.height, markup`<b>${dimensions}</b>`),
          createSpacer(12),
          createColorBar(context, colorSettings),
        ]),
      ],
    };
  });
}
