import smpp from 'smpp';

/** The package's name for the GSM 03.38 alphabet. */
const GSM = smpp.encodings.ASCII;

/** Punctuation that phone keyboards insert, and Hausa's hooked letters. */
const SUBSTITUTES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '…': '...',
  '\u00a0': ' ',
  '₦': 'NGN ',
  ɓ: 'b',
  Ɓ: 'B',
  ɗ: 'd',
  Ɗ: 'D',
  ƙ: 'k',
  Ƙ: 'K',
  ƴ: 'y',
  Ƴ: 'Y',
};

/**
 * Returns one byte per septet. A character outside the alphabet is substituted or dropped, because
 * the package would encode it as `@`.
 */
export function encodeGsmText(text: string): Buffer {
  const characters = [...text].map((character) =>
    GSM.match(character) ? character : (SUBSTITUTES[character] ?? ''),
  );
  return GSM.encode(characters.join(''));
}
