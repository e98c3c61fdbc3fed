import { format } from "date-fns";

import type { MapPhoto } from "~/lib/map/mapDescription";

import { markup } from "../../markup";
import { renderInlinePin } from "../../svg/mapSymbols";
import { createFigure, createMapFigure } from "../mapBlocks";
import { fitMapSize } from "../mapLayout";
import type { Block, Section } from "../paginate";
import type { ReportContext, ReportMap } from "../reportData";
import { createGridRows } from "../tableBlocks";
import { createSection, createSpacer, stackBlocks } from "../textBlocks";
import { omitAnnotations } from "./mapSections";

const MAX_KEY_MAP_HEIGHT = 300;
const PHOTO_HEIGHT = 232;

export function createPhotoSection(context: ReportContext, map: ReportMap): Section {
  const { t, body, imageUriByPath } = context;
  const { photos, bounds } = map.description;
  const timeByPhotoId = new Map(map.content.photos.map((photo) => [photo.id, photo.t]));

  function createPhotoFigure({ id, number, imagePath }: MapPhoto, width: number): Block {
    const time = timeByPhotoId.get(id);
    return createFigure(
      markup`<img alt="${t("report.photos.caption", { number })}" style="width:${width}px;height:${PHOTO_HEIGHT}px" src="${imageUriByPath.get(imagePath) ?? ""}">`,
      PHOTO_HEIGHT,
      markup`${renderInlinePin("photo", `${number}`)}<b>${t("report.photos.caption", { number })}</b><i>${time ? format(time, "d MMM yyyy, HH:mm") : ""}</i>`,
    );
  }

  const keyMap = createMapFigure(
    context,
    { ...omitAnnotations(map.description), photos, accessPoints: [] },
    { size: fitMapSize(bounds, { width: body.width, height: MAX_KEY_MAP_HEIGHT }) },
  );
  const [firstRow = null, ...otherRows] = createGridRows(body.width, 2, photos, createPhotoFigure);
  return createSection(context, {
    title: t("report.photos.title"),
    intro: t("report.photos.intro"),
    rows: [stackBlocks([keyMap, createSpacer(14), firstRow]), ...otherRows],
  });
}
