import { parseEmailList } from '@/lib/email-list';

it.each([
  ['one address on each line', 'luis@example.com\r\n\r\nsam@example.com\r\n'],
  ['commas', 'luis@example.com,sam@example.com,'],
  ['spaces', ' luis@example.com\u00a0sam@example.com '],
  ['a mail header', 'To: Luis Ortega <luis@example.com>, "Okafor, Sam" <sam@example.com>'],
  ['unquoted surnames', 'Ortega, Luis J. <luis@example.com>; Okafor, Sam <sam@example.com>;'],
  ['names that look like addresses', '"luis.ortega" <luis@example.com>, sam.ok <sam@example.com>'],
  ['spreadsheet rows', 'Luis Ortega\tluis@example.com\t555.0101\nSam\tsam@example.com\t\n\t\t'],
  ['links', 'luis@example.com<mailto:luis@example.com> mailto:sam@example.com'],
  ['a bulleted list', '• Luis (luis@example.com)\n2. Sam - ‘sam@example.com’'],
  ['a sentence', 'Please add luis@example.com and sam@example.com.'],
  ['invisible characters', '\ufeff\u202aluis@example.com\u202c\nsam@\u200bexample.com'],
  ['repeats in another case', 'Luis@Example.com, sam@example.com, LUIS@EXAMPLE.COM'],
])('reads the addresses from %s', (_format, text) => {
  expect(parseEmailList(text)).toEqual(['luis@example.com', 'sam@example.com']);
});

it('keeps the punctuation inside an address', () => {
  expect(parseEmailList('pat.o’brien+site_2@north-side.example')).toEqual([
    "pat.o'brien+site_2@north-side.example",
  ]);
});

it('keeps mistyped addresses among valid ones', () => {
  expect(parseEmailList('luis@example.com, sam.example.com, maya@example')).toEqual([
    'luis@example.com',
    'sam.example.com',
    'maya@example',
  ]);
});

it('keeps a row that has no address', () => {
  expect(parseEmailList('Luis\tluis@example.com\nSam\tOkafor\t')).toEqual([
    'luis@example.com',
    'Sam Okafor',
  ]);
});
