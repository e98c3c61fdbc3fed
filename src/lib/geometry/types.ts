export interface Point {
  x: number;
  y: number;
}

export interface Point3 extends Point {
  z: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the corner with the smallest coordinates. */
export interface Rect extends Point, Size {}
