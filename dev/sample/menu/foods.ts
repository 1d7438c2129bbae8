import {
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  moveShape,
  scatterShapes,
  strokePath,
} from './shapes';

const SHADOW = '#00000022';

export const HERB = fillPath('M-15 0Q0-14 15 0Q0 14-15 0Z', '#2F8A3C');
export const RED_PEPPER = drawRectangle(24, 11, 5, '#E22D1E');
export const ONION_RING = strokePath('M-22 0a22 19 0 1 1 30 18', '#F3D9EC', 7);
export const TOMATO =
  drawCircle(38, '#D92B1F') +
  drawCircle(30, '#F2573F') +
  scatterShapes([drawEllipse(6, 3, '#FFD98A')], 7, 21);
export const LIME =
  drawCircle(36, '#5DA630') +
  drawCircle(29, '#CFE98A') +
  strokePath('M-26 0H26M-13-22L13 22M13-22L-13 22', '#F6FBE0', 3);
export const EGG = drawEllipse(50, 38, '#FFFDF6') + drawCircle(21, '#FFB915');
export const PLANTAIN =
  drawEllipse(52, 33, '#B8620F') +
  drawEllipse(45, 27, '#F9BC2F') +
  strokePath('M-18-6H14M-10 8H20', '#D9861A', 6);
export const BEEF =
  drawRectangle(66, 56, 20, '#5E2512') +
  moveShape(drawRectangle(52, 38, 15, '#8A3D1B'), -2, -4) +
  strokePath('M-14-10H8', '#B8652F', 6);
export const DRUMSTICK = [
  strokePath('M40 0H112', '#F1DDB8', 20),
  strokePath('M118-10V10', '#F1DDB8', 28),
  fillPath('M70-16C30-30 10-62-36-62C-112-62-112 62-36 62C10 62 30 30 70 16Z', '#8C3410'),
  moveShape(drawEllipse(50, 44, '#B9541A'), -34, -6),
  strokePath('M-62-18L-46 24M-36-32L-16 22M-8-28L4 6', '#6B240A', 8),
].join('');
export const SKEWER = [
  strokePath('M-225 0H215', '#E3C08A', 9),
  ...[-120, -60, 0, 60, 120].map((x, index) =>
    moveShape(BEEF + scatterShapes([drawCircle(3, '#F0A040')], 8, 24), x, 0, 75 + (index % 2) * 25),
  ),
].join('');
export const FISH = [
  fillPath('M120 0L205-62Q185 0 205 62ZM-70-60Q10-125 80-42ZM-30 66Q30 112 70 44Z', '#7A3410'),
  fillPath('M-200 0C-140-105 50-95 150 0C50 95-140 105-200 0Z', '#C9691F'),
  strokePath('M-112-50Q-84 0-112 50M-48-44L-30 44M0-42L16 40M46-30L58 28', '#6B240A', 9),
  moveShape(drawCircle(13, '#FFF4DC') + drawCircle(6, '#2B1408'), -150, -12),
].join('');

export function drawPlate(radius = 256, rimColor = '#FFFFFF', centerColor = '#F6F2EA'): string {
  return (
    moveShape(drawCircle(radius, SHADOW), 8, 14) +
    drawCircle(radius, rimColor) +
    drawCircle(radius - 26, centerColor)
  );
}

export function drawGrains(
  radius: number,
  baseColor: string,
  grainColors: string[],
  grainWidth = 4.5,
): string {
  const grains = grainColors.map((color) => drawEllipse(13, grainWidth, color));
  return (
    drawCircle(radius, baseColor) +
    scatterShapes(grains, Math.round((radius * radius) / grainWidth / 14), radius)
  );
}

export function drawFritter(crustColor: string, topColor: string): string {
  return (
    drawCircle(58, crustColor) +
    moveShape(drawCircle(47, topColor), -4, -6) +
    strokePath('M-30-16Q-24-34-6-37', '#FFFFFF66', 7)
  );
}

export function drawSwallow(shadeColor: string, topColor: string): string {
  return (
    drawPlate(124, '#FFFFFF', '#4C9A45') +
    drawCircle(84, shadeColor) +
    moveShape(drawCircle(74, topColor), -5, -7) +
    strokePath('M-34 4Q-10-34 34-20', shadeColor, 7)
  );
}

export function drawDrink(liquidColor: string, garnish = LIME): string {
  const iceCubes = scatterShapes([drawRectangle(54, 54, 13, '#FFFFFF55')], 4, 72);
  return [
    moveShape(drawEllipse(140, 22, SHADOW), 12, 236),
    strokePath('M10 60L58-214L122-246', '#171717', 16),
    fillPath('M-136-160H136L106 212Q104 236 80 236H-80Q-104 236-106 212Z', '#FFFFFFBB'),
    fillPath('M-118-108H118L93 200Q92 216 76 216H-76Q-92 216-93 200Z', liquidColor),
    moveShape(iceCubes, 0, -4),
    strokePath('M-80 80L-72 180', '#FFFFFF66', 11),
    moveShape(`<g transform="scale(1.6)">${garnish}</g>`, -128, -156),
  ].join('');
}
