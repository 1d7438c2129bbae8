import { type Brand, drawRoundSign, GRILL_BRAND, HOTEL_BRAND } from './logos';
import {
  drawCircle,
  drawPottedPlant,
  drawRect,
  fillPath,
  PHOTO_WIDTH,
  renderPhoto,
  repeatShape,
  strokePath,
  transformShapes,
} from './shapes';

function drawPalm(x: number, y: number, leafColor: string): string {
  const fronds = repeatShape(7, (index) =>
    transformShapes(`translate(18 -340) rotate(${index * 40 - 210})`, [
      fillPath('M0 0Q75-52 150 12Q75-4 0 0', leafColor),
    ]),
  );
  return transformShapes(`translate(${x} ${y})`, [
    strokePath('M0 0Q-14-180 18-340', '#7A5636', 20),
    fronds,
  ]);
}

function drawAwning(y: number, color: string): string {
  return repeatShape(11, (index) =>
    fillPath(
      `M${237 + index * 66} ${y}h66L${262 + index * 75} ${y + 80}a37.5 34 0 0 1-75 0Z`,
      index % 2 ? '#FFF8EA' : color,
    ),
  );
}

function drawShopWindow(x: number, frameColor: string): string {
  return transformShapes(`translate(${x} 440)`, [
    drawRect(0, 0, 210, 170, frameColor, 12),
    drawRect(10, 10, 190, 150, '#FFE3A1', 6),
    strokePath('M40 74L84 30M52 98L88 62', '#FFF8EA', 8),
    drawRect(101, 10, 8, 150, frameColor),
  ]);
}

export function renderShopFront(brand: Brand, wallColor: string, skyColor: string): string {
  return renderPhoto(skyColor, [
    drawCircle(1040, 130, 70, '#FFF6D6'),
    drawRect(60, 110, 200, 44, '#FFFFFFAA', 22),
    drawRect(120, 80, 100, 44, '#FFFFFFAA', 22),
    drawPalm(100, 690, '#2F8A57'),
    drawPalm(1090, 720, '#24734A'),
    drawRect(230, 170, 740, 520, wallColor),
    drawRect(210, 146, 780, 34, '#3B2A24', 8),
    drawRect(230, 380, 740, 50, '#00000018'),
    drawRect(230, 640, 740, 50, '#00000022'),
    drawShopWindow(272, '#3B2A24'),
    drawShopWindow(718, '#3B2A24'),
    drawRect(525, 440, 150, 260, brand.color, 12),
    drawRect(545, 460, 110, 120, '#FFE3A1', 6),
    drawCircle(650, 606, 8, '#FFC809'),
    drawAwning(300, brand.color),
    drawRoundSign(brand, 600, 215, 100),
    drawRect(0, 688, PHOTO_WIDTH, 112, '#D9C7AE'),
    drawRect(0, 764, PHOTO_WIDTH, 36, '#5C5652'),
    drawPottedPlant(215, 715, '#B8623A'),
    drawPottedPlant(985, 715, '#B8623A'),
  ]);
}

export function renderHotelFront(): string {
  const balconies = repeatShape(10, (index) =>
    transformShapes(`translate(${330 + (index % 5) * 114} ${350 + Math.floor(index / 5) * 112})`, [
      drawRect(0, 0, 84, 80, index % 3 ? '#8FC1C4' : '#FFDD8F', 6),
      drawRect(-6, 56, 96, 28, HOTEL_BRAND.color, 4),
    ]),
  );
  return renderPhoto('#FBDDB0', [
    drawCircle(930, 190, 105, '#F7B451'),
    fillPath(
      'M-20 640C60 560 40 130 260 96C470 60 600 120 660 360C700 540 800 600 900 640Z',
      '#A3857A',
    ),
    strokePath('M190 190L150 420M290 150L275 300M410 150L425 260M520 200L540 270', '#8B6E66', 12),
    fillPath('M0 600Q250 520 600 580T1200 540V800H0Z', '#6FA66B'),
    drawRect(295, 320, 610, 380, '#FFF8EA'),
    drawRect(275, 296, 650, 32, HOTEL_BRAND.color, 8),
    drawRoundSign(HOTEL_BRAND, 600, 262, 70),
    balconies,
    drawRect(525, 600, 150, 100, '#FFDD8F'),
    drawRect(597, 600, 6, 100, HOTEL_BRAND.color),
    drawRect(480, 580, 240, 26, '#F2B84B', 8),
    repeatShape(
      4,
      (index) =>
        drawCircle(315 + index * 48, 690, 38, '#24734A') +
        drawCircle(741 + index * 48, 690, 38, '#24734A'),
    ),
    drawRect(0, 700, PHOTO_WIDTH, 100, '#4F8F58'),
    fillPath('M525 700H675L760 800H440Z', '#E9D8BC'),
    drawPalm(150, 740, '#1D6140'),
    drawPalm(1040, 730, '#1D6140'),
  ]);
}

export function renderNightStall(): string {
  return renderPhoto('#1D1B3F', [
    repeatShape(40, (index) =>
      drawCircle(
        (index * 317) % PHOTO_WIDTH,
        (index * index * 53) % 420,
        2 + (index % 2),
        '#FFFFFF99',
      ),
    ),
    fillPath('M1050 70A62 62 0 1 0 1112 150A52 52 0 0 1 1050 70Z', '#FFF3C2'),
    drawPalm(80, 720, '#1B4A44'),
    drawPalm(1110, 740, '#1B4A44'),
    drawRect(0, 700, PHOTO_WIDTH, 100, '#2E2438'),
    drawRect(260, 300, 680, 280, '#8A4524'),
    repeatShape(
      5,
      (index) =>
        drawCircle(340 + index * 130, 385, 44, '#FFC80933') +
        strokePath(`M${340 + index * 130} 320v60`, '#231A2B', 4) +
        drawCircle(340 + index * 130, 385, 14, '#FFF3C2'),
    ),
    strokePath('M255 300V720M945 300V720', '#5A3520', 22),
    repeatShape(9, (index) =>
      transformShapes(`translate(${380 + index * 55} 560) rotate(12)`, [
        strokePath('M0 0V-125', '#F3D9A4', 5),
        repeatShape(3, (row) =>
          drawRect(-15, -108 + row * 31, 30, 27, row % 2 ? '#D9622B' : '#4E1F12', 9),
        ),
      ]),
    ),
    drawRect(330, 548, 540, 26, '#F4672A', 10),
    drawRect(225, 568, 750, 30, '#E2A55C', 8),
    repeatShape(10, (index) =>
      drawRect(250 + index * 70, 598, 70, 130, index % 2 ? '#A5602F' : '#B87038'),
    ),
    drawAwning(230, '#F4672A'),
    drawRoundSign(GRILL_BRAND, 600, 185, 88),
  ]);
}
