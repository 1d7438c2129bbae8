import { drawCircle, drawRect, fillPath, repeatShape, strokePath, transformShapes } from './shapes';

export interface Brand {
  color: string;
  /** Shapes in a 200 × 200 box centred on the origin, drawn on `color`. */
  mark: string[];
}

export const RESTAURANT_BRAND: Brand = {
  color: '#C8321F',
  mark: [
    fillPath(
      'M10-42C40-60 66-34 54 4C40 48-12 74-66 58C-20 44-6 8-2-18C0-30 3-38 10-42Z',
      '#FFF4DC',
    ),
    fillPath('M2-38C14-62 46-60 57-34L41-39L31-29L19-40Z', '#FFC809'),
    strokePath('M31-52Q32-70 50-73', '#FFC809', 10),
    strokePath('M38-12Q34 14 14 32', '#C8321F', 6),
  ],
};

export const SALON_BRAND: Brand = {
  color: '#6B2D5C',
  mark: [
    repeatShape(5, (index) => strokePath(`M${index * 20 - 40} -66V0`, '#FBDDD3', 10)),
    fillPath(
      'M-45-6H45V6Q45 24 16 30L19 56Q19 73 0 73Q-19 73-19 56L-16 30Q-45 24-45 6Z',
      '#F2B84B',
    ),
    drawCircle(0, 55, 6, '#6B2D5C'),
  ],
};

export const HOTEL_BRAND: Brand = {
  color: '#12484F',
  mark: [
    drawCircle(36, -34, 30, '#F2B84B'),
    fillPath('M-72 42C-60 30-62-34-22-38C14-44 34-30 42 6C47 30 56 36 72 42Z', '#F6EEDD'),
    strokePath('M-28-18L-34 20M-6-22V8M16-14L21 22', '#12484F', 5),
    strokePath('M-50 60H50', '#F2B84B', 8),
  ],
};

export const GRILL_BRAND: Brand = {
  color: '#231A2B',
  mark: [
    fillPath(
      'M2-76C8-40 56-26 56 20A56 54 0 0 1-56 20C-56-2-44-20-32-30C-30-18-26-12-20-10C-24-38-16-60 2-76Z',
      '#F4672A',
    ),
    fillPath('M2-6C8 14 28 22 28 42A28 27 0 0 1-28 42C-28 22-6 16 2-6Z', '#FFC809'),
  ],
};

export function renderLogo({ color, mark }: Brand): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-110 -110 220 220">${drawRect(-110, -110, 220, 220, color)}${mark.join('')}</svg>`;
}

export function drawRoundSign(
  { color, mark }: Brand,
  x: number,
  y: number,
  radius: number,
): string {
  return transformShapes(`translate(${x} ${y}) scale(${radius / 112})`, [
    drawCircle(0, 0, 112, '#FFF8EA'),
    drawCircle(0, 0, 103, color),
    ...mark,
  ]);
}
