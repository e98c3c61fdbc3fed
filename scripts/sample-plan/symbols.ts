/** Architectural symbols as SVG, in meters. Each is drawn with its back at the top. */

export function drawBox(x: number, y: number, width: number, height: number, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
}

function drawPath(commands: string): string {
  return `<path d="${commands}" fill="none"/>`;
}

/** Moves the symbol's origin to (x, y) and turns it clockwise about that point. */
export function placeSymbol(symbol: string, x: number, y: number, rotationDeg = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDeg})">${symbol}</g>`;
}

/** The hinge is at the origin and the opening runs along +x. `side` is the sign of y it opens to. */
export function drawDoor(width: number, side: 1 | -1): string {
  const arc = `M${width} 0A${width} ${width} 0 0 ${side > 0 ? 1 : 0} 0 ${side * width}`;
  return drawPath(arc) + `<path class="leaf" d="M0.02 0V${side * width}"/>`;
}

export function drawWindow(width: number): string {
  const frame = drawBox(0, 0.01, width, 0.28) + drawBox(0, 0.12, width, 0.06);
  return `<g class="window">${frame}${drawPath(`M${width / 2} 0.08v0.14`)}</g>`;
}

export function drawSofa(seatCount: number): string {
  const seats = Array.from({ length: seatCount }, (_, index) =>
    drawBox(0.16 + index * 0.66, 0.22, 0.66, 0.68, 0.06),
  );
  return drawBox(0, 0, 0.32 + seatCount * 0.66, 0.85, 0.1) + seats.join("");
}

export function drawBed(width: number): string {
  const pillowWidth = width / 2 - 0.15;
  return [
    drawBox(-0.5, 0, 0.42, 0.4),
    drawCircle(-0.29, 0.2, 0.1),
    drawBox(width + 0.08, 0, 0.42, 0.4),
    drawCircle(width + 0.29, 0.2, 0.1),
    drawBox(0, 0, width, 2.05, 0.04),
    drawBox(0.1, 0.12, pillowWidth, 0.36, 0.08),
    drawBox(width / 2 + 0.05, 0.12, pillowWidth, 0.36, 0.08),
    drawPath(`M0 0.62H${width}M0 0.85H${width}`),
  ].join("");
}

export function drawWardrobe(width: number): string {
  const hangers = Array.from(
    { length: Math.round(width / 0.14) - 1 },
    (_, index) => `M${0.14 * (index + 1)} 0.1l${index % 3 === 0 ? 0.04 : -0.02} 0.38`,
  );
  return drawBox(0, 0, width, 0.58) + drawPath(`M0 0.29H${width}${hangers.join("")}`);
}

export function drawShelves(sectionCount: number): string {
  const sections = Array.from({ length: sectionCount }, (_, index) =>
    drawBox(index * 0.6, 0, 0.6, 0.32),
  );
  return sections.join("");
}

export const CHAIR =
  drawBox(-0.21, -0.2, 0.42, 0.42, 0.08) + drawBox(-0.23, -0.25, 0.46, 0.08, 0.04);

export const PLANT = [0, 45, 90, 135]
  .map((rotationDeg) => placeSymbol('<ellipse rx="0.28" ry="0.07"/>', 0, 0, rotationDeg))
  .concat(drawCircle(0, 0, 0.06))
  .join("");

export const TOILET =
  '<ellipse cy="0.42" rx="0.18" ry="0.27"/><ellipse cy="0.45" rx="0.11" ry="0.17"/>' +
  drawBox(-0.21, 0, 0.42, 0.19, 0.03);

export const BASIN =
  drawBox(-0.32, 0, 0.64, 0.46, 0.04) +
  '<ellipse cy="0.26" rx="0.22" ry="0.14"/>' +
  drawPath("M0 0.05v0.14");

export const BATHTUB =
  drawBox(0, 0, 2.08, 0.8) + drawBox(0.16, 0.09, 1.76, 0.62, 0.28) + drawCircle(0.42, 0.4, 0.035);

export const SHOWER =
  drawBox(0, 0, 0.9, 0.9) + drawPath("M0 0l0.9 0.9M0.9 0L0 0.9") + drawCircle(0.45, 0.45, 0.06);

export const WASHER =
  drawBox(0, 0, 0.6, 0.6) + drawCircle(0.3, 0.3, 0.21) + drawCircle(0.3, 0.3, 0.14);

export const FRIDGE = drawBox(0, 0, 0.7, 0.66) + drawPath("M0 0l0.7 0.66M0.7 0L0 0.66");

export const SINK =
  drawBox(0, 0.1, 0.42, 0.4, 0.06) +
  drawBox(0.47, 0.1, 0.42, 0.4, 0.06) +
  drawPath("M0.445 0.03v0.2");

export const COOKTOP = [
  drawBox(0, 0.05, 0.7, 0.5, 0.03),
  drawCircle(0.19, 0.18, 0.08),
  drawCircle(0.51, 0.18, 0.08),
  drawCircle(0.19, 0.41, 0.1),
  drawCircle(0.51, 0.41, 0.1),
].join("");
