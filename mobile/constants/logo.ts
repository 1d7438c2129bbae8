export const LOGO_VIEW_BOX_SIZE = 64;

/** SVG path of a market stall: the awning, its four scallops, and the counter. */
export const LOGO_PATH = [
  'M16 9h32a4 4 0 0 1 3.6 2.3L58 25H6l6.4-13.7A4 4 0 0 1 16 9z',
  'M6 27.5h11.5v2a5.75 5.75 0 0 1-11.5 0z',
  'M19.5 27.5H31v2a5.75 5.75 0 0 1-11.5 0z',
  'M33 27.5h11.5v2a5.75 5.75 0 0 1-11.5 0z',
  'M46.5 27.5H58v2a5.75 5.75 0 0 1-11.5 0z',
  'M11 38h4v7h34v-7h4v14a3 3 0 0 1-3 3H14a3 3 0 0 1-3-3z',
].join('');
