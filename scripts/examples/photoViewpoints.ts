import type { Point3 } from "~/lib/geometry/types";

export interface PhotoViewpoint {
  /** scripts/renderExamplePhotos.ts writes the picture here. */
  imagePath: string;
  /** When the photo is taken on the simulated house's ground-floor route. */
  routeTimeS: number;
  target: Point3;
}

export const PHOTO_VIEWPOINTS: readonly PhotoViewpoint[] = [
  {
    imagePath: "assets/examples/living-room.jpg",
    routeTimeS: 7,
    target: { x: 0.45, y: 0.9, z: 0.9 },
  },
  {
    imagePath: "assets/examples/utility-room.jpg",
    routeTimeS: 22,
    target: { x: 10.8, y: 0.9, z: 6.3 },
  },
];
