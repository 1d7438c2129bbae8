/** SVG fragments for dishes seen from above. Each is drawn around the origin. */

const GOLDEN_ANGLE_DEGREES = 137.508;

export function drawCircle(radius: number, fill: string): string {
  return `<circle r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRectangle(
  width: number,
  height: number,
  cornerRadius: number,
  fill: string,
): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function moveShape(shape: string, x: number, y: number, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${shape}</g>`;
}

/** Spreads `count` shapes evenly over a disc, along a golden-angle spiral. */
export function scatterShapes(shapes: string[], count: number, radius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const shape = moveShape(shapes[index % shapes.length] ?? '', distance, 0, index * index * 37);
    // Adding `count` keeps two layers on one dish from lining up.
    return moveShape(shape, 0, 0, (index + count) * GOLDEN_ANGLE_DEGREES);
  }).join('');
}

export function drawScene(background: string, ...layers: string[]): string {
  const backdrop = drawRectangle(600, 600, 0, background);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="-300 -300 600 600">${backdrop}${layers.join('')}</svg>`;
}
