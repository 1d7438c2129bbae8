/** Returns a 360 × 640 SVG frame. `phase` runs from 0 to 1, and both ends give the same frame. */
export type Scene = (phase: number) => string;

function getOscillation(phase: number): number {
  return Math.sin(phase * 2 * Math.PI);
}

function drawRepeated(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawFrame(topColor: string, bottomColor: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="640" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="360" height="640" fill="url(#background)"/>${shapes}</svg>`;
}

export function drawJollofPot(phase: number): string {
  const steam = drawRepeated(3, (index) => {
    const progress = (phase + index / 3) % 1;
    return `<path d="M${125 + index * 55} ${235 - progress * 60} q-20 -22 0 -44 t0 -44" fill="none" stroke="#fff" stroke-width="11" opacity="${0.65 * Math.sin(progress * Math.PI)}"/>`;
  });
  const grains = drawRepeated(90, (index) => {
    const radius = Math.sqrt(index / 90);
    const x = 180 + 102 * radius * Math.cos(index * 2.4);
    const y = 312 - 58 * radius * Math.abs(Math.sin(index * 2.4));
    return `<path d="M-4 0h8" transform="translate(${x} ${y}) rotate(${index * 47})" stroke="${index % 9 === 0 ? '#4C9A2A' : '#FFA04D'}" stroke-width="4.5"/>`;
  });
  const flames = drawRepeated(5, (index) => {
    const scaleY = 1 + 0.22 * getOscillation(2 * phase + index * 0.37);
    return `<g transform="translate(${100 + index * 40} 520) scale(1 ${scaleY})">
      <path d="M0 0C-36 -8 -22 -48 0 -84C22 -48 36 -8 0 0" fill="#FF7A1A"/>
      <path d="M0 0C-18 -4 -12 -26 0 -46C12 -26 18 -4 0 0" fill="#FFD23F"/></g>`;
  });
  return drawFrame(
    '#14594A',
    '#0A2E28',
    `<circle cx="180" cy="330" r="165" fill="#1C6F5C"/>${steam}
    <ellipse cx="180" cy="316" rx="114" ry="72" fill="#E4501E"/>${grains}
    <path d="M62 345h-18q-12 18 0 34h24M298 345h18q12 18 0 34h-24" fill="none" stroke="#17171A" stroke-width="10"/>
    <path d="M58 320h244v50q0 92 -92 92h-60q-92 0 -92 -92z" fill="#232328"/>
    <path d="M84 355q0 62 44 78" fill="none" stroke="#44444D" stroke-width="8"/>
    <rect x="48" y="308" width="264" height="22" rx="11" fill="#3A3A42"/>${flames}
    <path d="M72 548l216 -26" stroke="#6B3F22" stroke-width="24"/><path d="M72 522l216 26" stroke="#8A5530" stroke-width="24"/>`,
  );
}

export function drawZoboGlass(phase: number): string {
  const bubbles = drawRepeated(14, (index) => {
    const progress = (phase + index * 0.29) % 1;
    return `<circle cx="${132 + ((index * 37) % 96)}" cy="${480 - progress * 200}" r="${2.5 + (index % 3) * 1.5}" fill="#F58FB0" opacity="${1 - progress}"/>`;
  });
  const iceCubes = drawRepeated(3, (index) => {
    const offset = getOscillation(phase + index / 3);
    return `<rect x="-21" y="-21" width="42" height="42" rx="10" fill="#FFE3EC" opacity="0.6" transform="translate(${136 + index * 44} ${280 + (index % 2) * 34 + 5 * offset}) rotate(${index * 25 + 8 * offset})"/>`;
  });
  const orangeSegments = drawRepeated(
    4,
    (index) =>
      `<path d="M-33 0h66" stroke="#FFF1CF" stroke-width="3.5" transform="rotate(${index * 45})"/>`,
  );
  return drawFrame(
    '#FFD9C7',
    '#FFB3A7',
    `<circle cx="180" cy="320" r="160" fill="#FFEBDD"/>
    <rect y="490" width="360" height="150" fill="#E9776C"/><ellipse cx="186" cy="514" rx="98" ry="14" fill="#CF5C55"/>
    <g transform="translate(98 208)"><circle r="44" fill="#F47B20"/><circle r="36" fill="#FFAE42" stroke="#FFF1CF" stroke-width="4"/>${orangeSegments}</g>
    <path d="M94 205h172l-20 292q-1 16 -17 16h-98q-16 0 -17 -16z" fill="#fff" opacity="0.75"/>
    <path d="M196 300l26 -150l48 -22" fill="none" stroke="#14594A" stroke-width="13"/>
    <path d="M105 255q37 ${9 * getOscillation(phase)} 75 0t75 0l-17 232q-1 12 -13 12h-90q-12 0 -13 -12z" fill="#8E0F3A"/>${iceCubes}${bubbles}
    <path d="M123 345l9 125" stroke="#fff" stroke-width="7" opacity="0.3"/>`,
  );
}

export function drawGrill(phase: number): string {
  const coals = drawRepeated(60, (index) => {
    const radius = 128 * Math.sqrt(index / 60);
    return `<circle cx="${180 + radius * Math.cos(index * 2.4)}" cy="${320 + radius * Math.sin(index * 2.4)}" r="13" fill="#FF5A14" opacity="${0.45 + 0.35 * getOscillation(phase + index * 0.31)}"/>`;
  });
  const grate = drawRepeated(9, (index) => {
    const offsetY = (index - 4) * 31;
    const halfWidth = Math.sqrt(150 ** 2 - offsetY ** 2);
    return `<path d="M${180 - halfWidth} ${320 + offsetY}h${2 * halfWidth}" stroke="#55555E" stroke-width="5"/>`;
  });
  const skewerPieces = ['#A9471C', '#F6E3F0', '#B85422', '#4C9A2A', '#A9471C', '#E0301E', '#B85422']
    .map((color, index) =>
      index % 2 === 0
        ? `<g transform="translate(0 ${index * 34 - 102})"><rect x="-27" y="-24" width="54" height="48" rx="16" fill="${color}"/><path d="M-15 -4l28 -8M-13 12l28 -8" stroke="#5E220C" stroke-width="4"/></g>`
        : `<path d="M-20 ${index * 34 - 102}h40" stroke="${color}" stroke-width="16"/>`,
    )
    .join('');
  const skewers = drawRepeated(
    3,
    (
      index,
    ) => `<g transform="translate(${104 + index * 76} ${300 + index * 20 + 8 * getOscillation(phase + index / 3)}) rotate(14)">
    <path d="M0 -160v360" stroke="#FFF1CF" stroke-width="7"/>${skewerPieces}</g>`,
  );
  return drawFrame(
    '#FFC53D',
    '#F28C1B',
    `<circle cx="180" cy="320" r="154" fill="#1B1416"/>${coals}${grate}
    <circle cx="180" cy="320" r="154" fill="none" stroke="#33333A" stroke-width="14"/>${skewers}`,
  );
}

export function drawBraids(phase: number): string {
  const braids = drawRepeated(9, (index) => {
    const angle = (4 - index) * 2.6 + 3 * getOscillation(phase + index * 0.04);
    const plaits = drawRepeated(
      19,
      (row) =>
        `<path d="M-4 ${row * 11 + (row % 2) * 7}l8 ${row % 2 === 0 ? 7 : -7}" stroke="${row % 2 === 0 ? '#1E1210' : '#3D241C'}" stroke-width="11"/>`,
    );
    const beads = ['#FFC809', '#FFFFFF', '#E4501E']
      .map((color, row) => `<circle cy="${214 + row * 15}" r="8" fill="${color}"/>`)
      .join('');
    const x = 112 + index * 17;
    return `<path d="M180 146Q${x + (index - 4) * 2} 160 ${x} 250" fill="none" stroke="#3D241C" stroke-width="9" stroke-dasharray="3 11"/>
      <g transform="translate(${x} ${250 - Math.abs(index - 4) * 3}) rotate(${angle})">${plaits}${beads}</g>`;
  });
  return drawFrame(
    '#D9C6FF',
    '#A985F0',
    `<circle cx="180" cy="290" r="160" fill="#EFE5FF"/>
    <path d="M152 280h56v70q104 14 110 90v200h-276v-200q6 -76 110 -90z" fill="#8A5030"/>
    <path d="M40 440q140 44 280 0v200h-280z" fill="#14594A"/>
    <g fill="none" stroke="#FFC809" stroke-width="5"><circle cx="94" cy="272" r="17"/><circle cx="266" cy="272" r="17"/></g>
    <ellipse cx="180" cy="226" rx="82" ry="88" fill="#1E1210"/>${braids}`,
  );
}

export function drawZumaSunrise(phase: number): string {
  const rays = drawRepeated(
    12,
    (index) =>
      `<path d="M0 0l-45 -460h90z" fill="#fff" opacity="0.14" transform="translate(250 235) rotate(${(index + phase) * 30})"/>`,
  );
  const birds = drawRepeated(3, (index) => {
    const wingY = 7 * getOscillation(2 * phase + index / 3) - 3;
    return `<path d="M-15 ${wingY}Q-6 -9 0 0Q6 -9 15 ${wingY}" fill="none" stroke="#4A2F45" stroke-width="3" transform="translate(${66 + index * 42} ${190 - (index % 2) * 32})"/>`;
  });
  const trees = drawRepeated(
    10,
    (index) =>
      `<circle cx="${index * 40}" cy="${455 + (index % 3) * 7}" r="34" fill="${index % 2 === 0 ? '#2F7D55' : '#226645'}"/>`,
  );
  const balusters = drawRepeated(
    9,
    (index) => `<path d="M${20 + index * 40} 520v120" stroke="#FFF6E5" stroke-width="9"/>`,
  );
  return drawFrame(
    '#FF8E6B',
    '#FFE9A8',
    `${rays}<circle cx="250" cy="235" r="54" fill="#FFF3C2"/>${birds}
    <path d="M14 460C36 310 70 256 160 252C250 250 300 300 338 460z" fill="#6E4F66"/>
    <path d="M96 300q-18 60 -18 120M146 282q-8 70 -4 130M200 284q12 60 10 120M250 310q20 50 22 110" fill="none" stroke="#563B52" stroke-width="9"/>
    ${trees}<rect y="465" width="360" height="175" fill="#226645"/>${balusters}<rect y="508" width="360" height="18" fill="#FFF6E5"/>`,
  );
}
