import {
  BEEF,
  drawDrink,
  drawFritter,
  drawGrains,
  drawPlate,
  drawSwallow,
  DRUMSTICK,
  EGG,
  FISH,
  HERB,
  LIME,
  ONION_RING,
  PLANTAIN,
  RED_PEPPER,
  SKEWER,
  TOMATO,
} from './foods';
import {
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawScene,
  fillPath,
  moveShape,
  scatterShapes,
  strokePath,
} from './shapes';

const BACKGROUNDS = {
  yellow: '#FFD75E',
  green: '#A9DDB8',
  peach: '#FFC7A6',
  blue: '#A8D8E8',
  pink: '#FFC9CF',
};
const WHITE_PLATE = drawPlate();
const DARK_PLATE = drawPlate(256, '#33302E', '#242120');
const BANANA_LEAF = moveShape(
  fillPath('M-280 0C-170-270 170-270 280 0C170 270-170 270-280 0Z', '#3E8E41') +
    strokePath('M-262 0H262', '#74B964', 7),
  0,
  0,
  -40,
);
const PLANTAIN_SIDE =
  moveShape(PLANTAIN, -128, 118, 50) +
  moveShape(PLANTAIN, -74, 152, 70) +
  moveShape(PLANTAIN, -12, 166, 90);
const GRILL_GARNISH = scatterShapes([RED_PEPPER, ONION_RING, HERB, RED_PEPPER], 22, 195);

function drawSoup(soupColor: string, ingredients: string): string {
  return (
    drawPlate(226, '#FFFFFF', soupColor) +
    ingredients +
    scatterShapes([BEEF], 4, 130) +
    scatterShapes([RED_PEPPER], 9, 170)
  );
}

function drawSoupWithSwallow(soup: string, swallow: string): string {
  return moveShape(soup, -44, -44) + moveShape(swallow, 150, 148);
}

function drawSauce(color: string): string {
  return (
    scatterShapes([drawCircle(48, color)], 9, 62) +
    scatterShapes([RED_PEPPER, drawCircle(4, '#F6B04A')], 16, 78)
  );
}

export const DISH_ILLUSTRATIONS = {
  jollof: drawScene(
    BACKGROUNDS.yellow,
    WHITE_PLATE,
    moveShape(
      drawGrains(168, '#D2431A', ['#F2762E', '#FA9548', '#E55C22']) + scatterShapes([HERB], 6, 120),
      -22,
      -30,
    ),
    PLANTAIN_SIDE,
    moveShape(TOMATO, 160, 70),
    moveShape(TOMATO, 118, 126),
  ),
  friedRice: drawScene(
    BACKGROUNDS.green,
    WHITE_PLATE,
    drawGrains(186, '#D5A625', ['#F5D657', '#FBE686', '#E8C23E']),
    scatterShapes([drawCircle(10, '#4C9A32'), drawRectangle(19, 19, 4, '#F0701E')], 46, 170),
    moveShape(DRUMSTICK, 70, 110, -25),
  ),
  ofada: drawScene(
    BACKGROUNDS.peach,
    WHITE_PLATE,
    BANANA_LEAF,
    moveShape(drawGrains(118, '#DCC8A4', ['#FFF8E8', '#F4E6C8', '#FFF8E8', '#B98F62']), -62, 52),
    moveShape(
      drawSauce('#7A2A10') + moveShape(BEEF, -30, -34) + moveShape(EGG, 30, 26, -30),
      78,
      -62,
    ),
  ),
  coconutRice: drawScene(
    BACKGROUNDS.blue,
    DARK_PLATE,
    drawGrains(180, '#E9D8AE', ['#FFFBEF', '#F9EFD2']),
    scatterShapes([HERB, RED_PEPPER], 20, 160),
    scatterShapes([strokePath('M-22 14A24 24 0 1 1 20 16', '#F47C55', 21)], 5, 125),
  ),
  egusi: drawScene(
    BACKGROUNDS.green,
    drawSoupWithSwallow(
      drawSoup(
        '#E5801A',
        scatterShapes([drawCircle(17, '#F9C74A'), drawEllipse(20, 13, '#FCDD7C'), HERB], 130, 180),
      ),
      drawSwallow('#E9DFC9', '#FFFDF6'),
    ),
  ),
  efoRiro: drawScene(
    BACKGROUNDS.peach,
    drawSoupWithSwallow(
      drawSoup(
        '#B93A14',
        scatterShapes(
          [drawEllipse(25, 12, '#1F6B2E'), HERB, drawEllipse(22, 10, '#4FA547')],
          170,
          176,
        ),
      ),
      drawSwallow('#E5B23C', '#FAD770'),
    ),
  ),
  amala: drawScene(
    BACKGROUNDS.yellow,
    drawPlate(256, '#FFFFFF', '#EDA932'),
    fillPath('M0-230A230 230 0 0 0 0 230Q60 0 0-230Z', '#2F7A34'),
    moveShape(scatterShapes([drawCircle(5, '#74B964')], 26, 84), -128, 0),
    moveShape(
      drawSauce('#C4301A') + moveShape(BEEF, -34, 22, 20) + moveShape(BEEF, 40, 4, -20),
      24,
      112,
    ),
    moveShape(
      drawCircle(104, '#3F2A22') +
        moveShape(drawCircle(92, '#5A3E32'), -5, -7) +
        strokePath('M-46 0Q-14-48 44-26', '#7A5846', 9),
      10,
      -56,
    ),
  ),
  pepperSoup: drawScene(
    BACKGROUNDS.blue,
    drawPlate(262, '#EDE6DA', '#EDE6DA'),
    drawSoup(
      '#C4752A',
      scatterShapes([drawCircle(9, '#E9A345'), HERB, drawCircle(3, '#5E2512')], 54, 182) +
        scatterShapes([BEEF], 3, 150),
    ),
    moveShape(LIME, 170, 160),
  ),
  turkey: drawScene(
    BACKGROUNDS.green,
    WHITE_PLATE,
    scatterShapes([drawCircle(84, '#D8431C')], 8, 110),
    moveShape(DRUMSTICK, -40, -84, -20),
    moveShape(DRUMSTICK, -62, 62, 125),
    moveShape(DRUMSTICK, 88, 44, 35),
    scatterShapes([RED_PEPPER, HERB, ONION_RING], 15, 170),
  ),
  suya: drawScene(
    BACKGROUNDS.yellow,
    WHITE_PLATE,
    ...[-78, 0, 78].map((offset) => moveShape(SKEWER, offset * 0.55, offset - 14, -28)),
    moveShape(TOMATO, 128, 140),
    moveShape(TOMATO, 62, 176),
    moveShape(scatterShapes([ONION_RING, HERB], 6, 44), -96, -160),
  ),
  asun: drawScene(
    BACKGROUNDS.pink,
    WHITE_PLATE,
    drawCircle(168, '#A8380F'),
    scatterShapes([BEEF], 22, 164),
    GRILL_GARNISH,
  ),
  croaker: drawScene(
    BACKGROUNDS.blue,
    WHITE_PLATE,
    GRILL_GARNISH,
    moveShape(FISH, 0, 0, -30),
    moveShape(LIME, 96, 140),
    moveShape(TOMATO, -84, -146),
  ),
  beans: drawScene(
    BACKGROUNDS.blue,
    WHITE_PLATE,
    moveShape(
      drawGrains(166, '#B06A32', ['#D9975A', '#E5AE76', '#C98246'], 9) + drawSauce('#5A160C'),
      14,
      -28,
    ),
    PLANTAIN_SIDE,
  ),
  moiMoi: drawScene(
    BACKGROUNDS.yellow,
    WHITE_PLATE,
    BANANA_LEAF,
    moveShape(
      drawRectangle(270, 210, 64, '#D35F1C') +
        moveShape(drawRectangle(246, 180, 54, '#F0873A'), -3, -8) +
        scatterShapes([drawCircle(5, '#C4301A')], 24, 88) +
        EGG,
      0,
      0,
      -40,
    ),
  ),
  dodo: drawScene(BACKGROUNDS.green, WHITE_PLATE, scatterShapes([PLANTAIN], 19, 168)),
  akara: drawScene(
    BACKGROUNDS.peach,
    WHITE_PLATE,
    BANANA_LEAF,
    scatterShapes(
      [drawFritter('#A8480F', '#D9772A') + scatterShapes([drawCircle(4, '#B3200F')], 7, 38)],
      7,
      138,
    ),
  ),
  puffPuff: drawScene(
    BACKGROUNDS.pink,
    WHITE_PLATE,
    scatterShapes([drawFritter('#B86E1C', '#E5A343')], 10, 160),
    scatterShapes([drawCircle(2.5, '#FFFFFF')], 110, 180),
  ),
  meatPie: drawScene(
    BACKGROUNDS.blue,
    WHITE_PLATE,
    ...[-14, 132].map((y) =>
      moveShape(
        fillPath('M-160 0A160 150 0 0 1 160 0Z', '#C9852C') +
          fillPath('M-132 0A132 122 0 0 1 132 0Z', '#F2BC5C') +
          strokePath('M-44-66L-36-38M0-76V-44M44-66L36-38', '#A8601A', 9),
        y * 0.3 - 4,
        y,
        -18,
      ),
    ),
  ),
  zobo: drawScene(BACKGROUNDS.pink, drawDrink('#7D1038')),
  chapman: drawScene(BACKGROUNDS.yellow, drawDrink('#E8401F')),
  kunu: drawScene(BACKGROUNDS.green, drawDrink('#DDBE92', HERB)),
};
