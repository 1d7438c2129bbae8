import { expect, test } from 'vitest';

import { parseImportFile } from './parse-import-file';

const CLEAN_FILE = 'Name,Price,Stock\nẸ̀wà àgọ̀yìn,2500,1200\nZobo,800.5,';

function parseText(text: string) {
  return parseImportFile(Buffer.from(text));
}

function createLargeFile(rowCount: number) {
  return `Name,Price\n${'Zobo,800\n'.repeat(rowCount)}`;
}

test.each([
  ['no irregularity', CLEAN_FILE],
  [
    'a byte-order mark before a quoted header',
    '\uFEFF"Name",Price,Stock\nẸ̀wà àgọ̀yìn,2500,1200\nZobo,800.5,',
  ],
  [
    'semicolons and formatted numbers',
    'Name;Price;Stock\r\nẸ̀wà àgọ̀yìn;₦2,500.00;1,200\r\nZobo;N800.50;\r\n',
  ],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  [
    'a title with commas above semicolons',
    'Menu, Lekki, March;;\n;;\nName;Price;Stock\nẸ̀wà àgọ̀yìn;2,500;1200\nZobo;800.50;',
  ],
  ['a million empty rows at the end', CLEAN_FILE + '\r\n,,'.repeat(1_000_000)],
  ['a delimiter declaration', `sep=,\n${CLEAN_FILE}`],
  [
    'empty rows and mixed line endings',
    '\n\nName,Price,Stock\r\n,,\rẸ̀wà àgọ̀yìn,2500,1200\n \nZobo,800.5,\r\n,,\n',
  ],
  [
    'reordered and respelled headers',
    ' QTY ,price (₦),Product_Name\n1200.00,2500,Ẹ̀wà àgọ̀yìn\n,800.5,Zobo',
  ],
  [
    'a wrapped cell and non-breaking spaces',
    'Name,Price (NGN),Stock\n"Ẹ̀wà\nàgọ̀yìn",2\u00a0500 ₦,1\u202f200\n Zobo , 800.50 ,',
  ],
  ['trailing delimiters and short rows', 'Name,Price,Stock\nẸ̀wà àgọ̀yìn,2500,1200,,\nZobo,800.5'],
  [
    'a serial number in the ID column',
    'ID,Name,Price,Stock\n1,Ẹ̀wà àgọ̀yìn,2500,1200\n2,Zobo,800.5,',
  ],
])('a file with %s yields the expected rows', (_case, text) => {
  expect(parseText(text).rows).toEqual([
    { rowNumber: expect.any(Number), name: 'Ẹ̀wà àgọ̀yìn', priceKobo: 250_000, stock: 1200 },
    { rowNumber: expect.any(Number), name: 'Zobo', priceKobo: 80_050 },
  ]);
});

test.each([
  ['Zobo,"2500,50",', 'decimal comma'],
  ['Zobo,"2.500,00 ₦",', 'decimal comma'],
  ['Zobo,2.500,', 'more than two digits'],
  ['Zobo,"?2,500.00",', 'lost its ₦ sign'],
  ['Zobo,free,', 'not an amount'],
  ['Zobo,-5,', 'below zero'],
  ['Zobo,₦2,500.00,4', 'more cells than the header'],
  ['Zobo,2,500,', 'more cells than the header'],
  ['Zobo,800,1.000', 'Stock must be a whole number'],
  [',800,', 'name is missing'],
])('the row %s is refused with its cause', (row, expectedCause) => {
  expect(parseText(`Name,Price,Stock\n${row}`).refused).toMatchObject([
    { detail: expect.stringContaining(expectedCause) },
  ]);
});

test('row numbers count the title and empty rows, as a spreadsheet does', () => {
  expect(parseText('Menu\n\nName,Price\n"Moi\nmoi",500\n\nZobo,free').refused).toMatchObject([
    { rowNumber: 6, name: 'Zobo' },
  ]);
});

test('unknown columns are reported', () => {
  expect(parseText('Name,Supplier,Price (kobo),Stock,\nZobo,Musa,80000,4,').ignoredColumns).toEqual(
    ['Supplier', 'Price (kobo)'],
  );
});

test.each([
  ['Latin-1 text', Buffer.from('Name,Price\nCafé,500', 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le'), 'CSV UTF-8'],
  ['no content', Buffer.from(''), 'header row'],
  ['no header', Buffer.from('Zobo,800'), 'header row'],
  ['only a header', Buffer.from('Name,Price\n'), 'no products'],
  [
    'a duplicate column',
    Buffer.from('Name,Price,Unit price\nZobo,1,2'),
    'Columns 2 and 3 both mean Price',
  ],
  [
    'an unclosed quote',
    Buffer.from('Name,Price\n"Zobo,800\nKunu,700'),
    'Row 2 has a quotation mark',
  ],
  ['an overlong row', Buffer.from(`Name,Price\n${'a'.repeat(50_000)},800`), 'Row 2 is too long'],
  [
    'a product after 50,000 lines',
    Buffer.from(`Name,Price${'\n'.repeat(50_000)}Zobo,800`),
    'more than 50,000 lines',
  ],
  ['10,001 rows', Buffer.from(createLargeFile(10_001)), 'more than 10,000 rows'],
])('a file with %s is refused as a whole', (_case, bytes, expectedMessage) => {
  expect(() => parseImportFile(bytes)).toThrow(expectedMessage);
});
