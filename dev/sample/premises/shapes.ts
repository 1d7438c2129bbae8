/** The size of every sample photo, in SVG units. */
export const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 800;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, stroke: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformShapes(transform: string, shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function renderPhoto(background: string, shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">${drawRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT, background)}${shapes.join('')}</svg>`;
}

/** `x` and `y` are the centre of the pot's base. */
export function drawPottedPlant(x: number, y: number, potColor: string): string {
  const leaves = repeatShape(7, (index) =>
    transformShapes(`translate(0 -66) rotate(${(index - 3) * 19})`, [
      fillPath('M0 0Q-38-85 0-160Q38-85 0 0', index % 2 ? '#3E9B63' : '#24734A'),
    ]),
  );
  return transformShapes(`translate(${x} ${y})`, [
    leaves,
    fillPath('M-46-80H46L34 0H-34Z', potColor),
  ]);
}

/** `x` and `y` are the centre of the bulb. */
export function drawPendantLamp(x: number, y: number, shadeColor: string): string {
  return transformShapes(`translate(${x} ${y})`, [
    drawCircle(0, 8, 64, '#FFE28A44'),
    strokePath(`M0 0V${-y}`, '#33261F', 4),
    drawCircle(0, 2, 17, '#FFF3C2'),
    fillPath('M-52 0A52 52 0 0 1 52 0Z', shadeColor),
  ]);
}
