/** The doors, windows and furniture of the sample plan, in meters from the building's corner. */
import {
  BASIN,
  BATHTUB,
  CHAIR,
  COOKTOP,
  drawBed,
  drawBox,
  drawCircle,
  drawDoor,
  drawShelves,
  drawSofa,
  drawWardrobe,
  drawWindow,
  FRIDGE,
  placeSymbol,
  PLANT,
  SHOWER,
  SINK,
  TOILET,
  WASHER,
} from "./symbols";

export const OPENINGS = [
  placeSymbol(drawWindow(2.6), 1, 0),
  placeSymbol(drawWindow(1.9), 4.8, 0),
  placeSymbol(drawWindow(1.5), 7.6, 0),
  placeSymbol(drawWindow(1.6), 0.3, 6.1, 90),
  placeSymbol(drawWindow(0.9), 0.3, 9.05, 90),
  placeSymbol(drawWindow(1.8), 1.4, 13.7),
  placeSymbol(drawWindow(1.2), 10, 2.9, 90),
  placeSymbol(drawWindow(0.7), 10, 6.2, 90),
  placeSymbol(drawWindow(2.2), 10, 8.8, 90),
  placeSymbol(drawDoor(1, -1), 4.5, 13.7),
  placeSymbol(drawDoor(0.85, -1), 4.04, 8.2, 270),
  placeSymbol(drawDoor(0.8, 1), 4.04, 8.6, 90),
  placeSymbol(drawDoor(0.85, 1), 4.04, 10.8, 90),
  placeSymbol(drawDoor(0.8, 1), 5.76, 7.6, 270),
  placeSymbol(drawDoor(0.85, -1), 5.76, 8, 90),
  placeSymbol(drawDoor(0.75, -1), 7.8, 7.74),
];

const LIVING_ROOM = [
  `<g class="rug">${drawBox(1.05, 1.15, 2.5, 2.8)}</g>`,
  drawBox(0.3, 1.6, 0.42, 1.9),
  drawBox(0.44, 1.9, 0.06, 1.3),
  placeSymbol(drawSofa(3), 4.05, 1.4, 90),
  placeSymbol(drawSofa(1), 2.55, 4.3, 180),
  drawBox(1.9, 1.95, 0.65, 1.15, 0.2),
  drawCircle(3.62, 1.05, 0.22),
  placeSymbol(PLANT, 0.72, 0.75),
  placeSymbol(drawShelves(5), 0.3, 5.02),
];

const DINING_AREA = [
  ...[1.7, 2.4, 3.1].flatMap((y) => [
    placeSymbol(CHAIR, 5.17, y, 270),
    placeSymbol(CHAIR, 6.33, y, 90),
  ]),
  drawBox(5.27, 1.3, 0.96, 2.2, 0.05),
  drawCircle(5.75, 2.4, 0.15),
];

const KITCHEN = [
  '<path d="M7.1 0.3H9.7V4.64H9.1V0.9H7.1Z"/>',
  placeSymbol(SINK, 7.9, 0.3),
  placeSymbol(COOKTOP, 9.7, 1.7, 90),
  placeSymbol(FRIDGE, 9.7, 4.64, 90),
  ...[2.15, 2.7, 3.25].map((y) => drawCircle(7.3, y, 0.17)),
  drawBox(7.35, 1.8, 0.8, 1.8),
  placeSymbol(PLANT, 6.05, 4.95),
];

const STUDY = [
  placeSymbol(CHAIR, 1.25, 6.9, 90),
  drawBox(0.36, 6.05, 0.75, 1.7),
  drawBox(0.5, 6.6, 0.05, 0.6),
  drawBox(0.72, 6.68, 0.16, 0.44),
  placeSymbol(drawSofa(2), 2.1, 5.52),
  placeSymbol(drawShelves(3), 1.1, 8.02),
];

const WET_ROOMS = [
  placeSymbol(BATHTUB, 1.1, 8.46, 90),
  placeSymbol(TOILET, 1.7, 10.54, 180),
  placeSymbol(BASIN, 2.65, 10.54, 180),
  placeSymbol(BASIN, 3.4, 10.54, 180),
  placeSymbol(WASHER, 5.85, 5.5),
  placeSymbol(WASHER, 6.5, 5.5),
  drawCircle(7.22, 7.42, 0.26),
  placeSymbol(SHOWER, 8.8, 5.46),
  placeSymbol(TOILET, 8.2, 5.46),
  placeSymbol(BASIN, 9.25, 7.74, 180),
];

const BEDROOMS = [
  placeSymbol(drawBed(1.5), 0.3, 13.05, 270),
  placeSymbol(drawWardrobe(1.68), 4.04, 12.02, 90),
  `<g class="rug">${drawBox(6.9, 9.15, 1.5, 2.4)}</g>`,
  placeSymbol(drawBed(1.8), 5.76, 11.25, 270),
  placeSymbol(drawSofa(1), 9.55, 11.85, 180),
  placeSymbol(PLANT, 9.3, 8.3),
  placeSymbol(drawWardrobe(2.34), 7.36, 13.12),
  placeSymbol(drawWardrobe(1.64), 7.24, 12.06, 90),
];

export const FURNITURE = [LIVING_ROOM, DINING_AREA, KITCHEN, STUDY, WET_ROOMS, BEDROOMS].flat();
