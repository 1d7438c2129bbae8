import { drawRoundSign, HOTEL_BRAND, RESTAURANT_BRAND, SALON_BRAND } from './logos';
import {
  drawCircle,
  drawPendantLamp,
  drawPottedPlant,
  drawRect,
  fillPath,
  PHOTO_WIDTH,
  renderPhoto,
  repeatShape,
  strokePath,
  transformShapes,
} from './shapes';

function drawDiningTable(x: number): string {
  const chair = [
    strokePath('M-190-90L-178 150M-184 50H-105L-98 150', '#3B2A24', 14),
    drawRect(-186, 28, 90, 22, RESTAURANT_BRAND.color, 10),
  ];
  return transformShapes(`translate(${x} 560)`, [
    ...chair,
    transformShapes('scale(-1 1)', chair),
    strokePath('M0 0V150M-50 152H50', '#3B2A24', 16),
    drawRect(-135, -22, 270, 24, '#FFF8EA', 10),
    fillPath('M-96-34A46 40 0 0 1-4-34Z', '#E8642C'),
    drawRect(-108, -36, 116, 14, '#FFFFFF', 7),
    fillPath('M50-84H88L83-22H55Z', '#8E1B3A'),
  ]);
}

export function renderDiningRoom(): string {
  return renderPhoto('#F9E2BD', [
    drawRect(0, 400, PHOTO_WIDTH, 240, '#1F5C4A'),
    repeatShape(20, (index) =>
      fillPath(`M${index * 60} 400l30-34l30 34Z`, index % 2 ? '#FFC809' : RESTAURANT_BRAND.color),
    ),
    drawRect(0, 640, PHOTO_WIDTH, 160, '#C98F5B'),
    drawRoundSign(RESTAURANT_BRAND, 600, 220, 95),
    ...[160, 370, 830, 1040].map((x) => drawPendantLamp(x, 220, '#3B2A24')),
    drawPottedPlant(600, 670, '#FFF8EA'),
    drawDiningTable(280),
    drawDiningTable(920),
  ]);
}

export function renderServingCounter(): string {
  const pots = ['#E8642C', '#E5B93C', '#3E8A47'].map((foodColor, index) =>
    transformShapes(`translate(${260 + index * 340} 450)`, [
      strokePath(
        'M-45-110q-22-30 0-55t0-55M10-125q-22-30 0-55t0-55M60-105q-22-30 0-55',
        '#FFFFFFCC',
        11,
      ),
      fillPath('M-120 0A120 82 0 0 1 120 0Z', foodColor),
      repeatShape(7, (piece) =>
        drawCircle(piece * 26 - 78, piece % 2 ? -46 : -24, 10, piece % 3 ? '#7A2E14' : '#FFF1C9'),
      ),
      strokePath('M-130 36h-26M130 36h26', '#2B2523', 18),
      fillPath('M-132 0H132V70Q132 140 62 140H-62Q-132 140-132 70Z', '#2B2523'),
      drawRect(-142, -8, 284, 20, '#554B47', 10),
    ]),
  );
  return renderPhoto('#F4C453', [
    repeatShape(72, (index) =>
      drawRect((index % 12) * 100 + 3, Math.floor(index / 12) * 100 + 3, 94, 94, '#F8D373', 8),
    ),
    ...pots,
    repeatShape(15, (index) =>
      drawRect(index * 80, 620, 80, 180, index % 2 ? '#B32A19' : RESTAURANT_BRAND.color),
    ),
    drawRect(0, 588, PHOTO_WIDTH, 40, '#FFF8EA'),
  ]);
}

export function renderStylingStations(): string {
  const stations = [290, 600, 910].map((x) =>
    transformShapes(`translate(${x} 0)`, [
      fillPath('M-112 470V250A112 112 0 0 1 112 250V470Z', '#F2B84B'),
      fillPath('M-100 460V250A100 100 0 0 1 100 250V460Z', '#E4F1F2'),
      strokePath('M-55 290L15 210M-45 340L50 232', '#FFFFFF', 12),
      drawRect(-135, 462, 270, 20, '#FFF8EA', 8),
      strokePath('M0 620V716M-62 720H62', '#B98A33', 16),
      drawRect(-72, 450, 144, 160, SALON_BRAND.color, 44),
      drawRect(-98, 570, 196, 62, '#8A4179', 28),
    ]),
  );
  return renderPhoto('#F7CFC4', [
    drawRect(0, 650, PHOTO_WIDTH, 150, '#EFE3D6'),
    drawRect(0, 636, PHOTO_WIDTH, 16, '#FFF8EA'),
    drawPendantLamp(445, 120, SALON_BRAND.color),
    drawPendantLamp(755, 120, SALON_BRAND.color),
    ...stations,
    drawPottedPlant(80, 710, '#F2B84B'),
    drawPottedPlant(1120, 710, '#F2B84B'),
  ]);
}

export function renderHotelRoom(): string {
  const bedsideTables = [215, 985].map((x) =>
    transformShapes(`translate(${x} 540)`, [
      drawCircle(0, -105, 90, '#FFE28A55'),
      strokePath('M0 0V-70', '#3B2A24', 10),
      fillPath('M-30-145H30L50-70H-50Z', '#F2B84B'),
      drawRect(-68, 0, 136, 130, '#8A5E3C', 10),
      drawCircle(0, 45, 7, '#F2B84B'),
    ]),
  );
  return renderPhoto('#E9DFCC', [
    drawRect(0, 650, PHOTO_WIDTH, 150, '#B98B5E'),
    drawRect(440, 100, 320, 190, '#3B2A24', 8),
    drawRect(450, 110, 300, 170, HOTEL_BRAND.color),
    transformShapes('translate(600 196)', HOTEL_BRAND.mark),
    repeatShape(7, (index) =>
      drawRect(320 + index * 80, 335, 80, 260, index % 2 ? '#1B5C64' : HOTEL_BRAND.color, 30),
    ),
    ...bedsideTables,
    drawRect(200, 700, 800, 76, '#F6EEDD', 38),
    drawRect(375, 440, 210, 100, '#FFFFFF', 34),
    drawRect(615, 440, 210, 100, '#FFFFFF', 34),
    fillPath('M345 520H855L905 640V725H295V640Z', '#FBF7EF'),
    drawRect(535, 470, 130, 76, '#D9774A', 20),
    fillPath('M312 600H888L905 640V680H295V640Z', '#F2B84B'),
    repeatShape(10, (index) =>
      fillPath(`M${310 + index * 60} 642l20-20l20 20l-20 20Z`, HOTEL_BRAND.color),
    ),
  ]);
}

export function renderGrill(): string {
  const skewers = repeatShape(6, (index) =>
    transformShapes(`translate(${190 + index * 165} 400) rotate(14)`, [
      strokePath('M0-320V340', '#F3D9A4', 12),
      repeatShape(5, (row) =>
        transformShapes(`translate(0 ${row * 100 - 215}) rotate(${((row + index) % 3) * 7 - 7})`, [
          drawRect(-54, -44, 108, 88, (row + index) % 2 ? '#A8481F' : '#C4622A', 28),
          strokePath('M-34-14H30M-28 16H36', '#5E2410', 8),
          repeatShape(4, (speck) =>
            drawCircle(speck * 22 - 32, speck % 2 ? 30 : -29, 4, '#F7C25C'),
          ),
        ]),
      ),
    ]),
  );
  return renderPhoto('#1A1214', [
    repeatShape(96, (index) =>
      drawCircle(
        (index % 12) * 104 + ((index * 37) % 50),
        Math.floor(index / 12) * 104 + ((index * 23) % 50),
        44,
        index % 5 < 2 ? '#E2491B99' : '#3A2626',
      ),
    ),
    repeatShape(9, (index) => drawRect(0, 34 + index * 90, PHOTO_WIDTH, 12, '#6A625F')),
    skewers,
  ]);
}
