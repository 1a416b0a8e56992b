import fc from 'fast-check';

const SEED = 20_250_103;
const GENERATED_VALUE_COUNT = 6;

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  '',
  '\0',
  'AB\0CD',
  'AB\ud800CD',
  '📷',
  '\ufdfa'.repeat(30),
  'x'.repeat(5000),
  "'; --",
  '2025-02-31',
  '0000-01-01',
  '2025-02-31T10:00:00Z',
  '9'.repeat(20),
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [['AB\0CD']],
  { toString: 1 },
];

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const FILE_PART =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7';
const BAD_BODIES = [
  ['application/json', '{"text": "cut'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__": {"name": 1}, "constructor": 1}'],
  ['application/json', `${'{"name":'.repeat(50_000)}1${'}'.repeat(50_000)}`],
  ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['application/json; charset=unknown', '{}'],
  ['text/plain', Buffer.from([0xff, 0xfe, 0x00])],
  ['multipart/form-data', FILE_PART],
  [MULTIPART_TYPE, FILE_PART],
  [MULTIPART_TYPE, FILE_PART.slice(0, 30)],
  [MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}\r\n--x--`],
].map(([type, content]) => new Blob([content], { type }));

// JPEG, PNG, GIF, TIFF, WebP, ZIP and PDF, so that each decoder gets to see junk.
const FILE_SIGNATURES = [
  '',
  'ffd8ffe1',
  '89504e470d0a1a0a',
  '474946383961',
  '49492a00',
  '524946460000000057454250',
  '504b0304',
  '255044462d',
];

const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.array(fc.string({ unit: 'binary', minLength: 3 }), { maxLength: 3 }),
);

function generateValues(arbitrary, count, seed = SEED) {
  return fc.sample(arbitrary, { seed, numRuns: count });
}

/** A URL or a multipart field can carry only well-formed text. */
function formatAsText(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));
}

function listFields(route, validInput) {
  return ['params', 'query', 'body'].flatMap(part =>
    Object.keys({ ...route[part]?.shape, ...validInput[part] }).map(name => ({
      part,
      name,
    })),
  );
}

function generateBadFiles(validFile) {
  const junk = generateValues(
    fc.uint8Array({ minLength: 64, maxLength: 512 }),
    FILE_SIGNATURES.length,
  );
  return [
    ...FILE_SIGNATURES.map(signature => Buffer.from(signature, 'hex')),
    ...FILE_SIGNATURES.map((signature, index) =>
      Buffer.concat([Buffer.from(signature, 'hex'), junk[index]]),
    ),
    validFile.subarray(0, validFile.length / 2),
  ];
}

/** Variants of `validInput`, each with one bad field, a bad file or a bad body. */
export function generateBadInputs(route, validInput) {
  const withBadField = listFields(route, validInput).flatMap(
    ({ part, name }, fieldIndex) => {
      const isJson = part === 'body' && !route.isMultipart;
      const values = [
        ...BAD_VALUES,
        ...generateValues(
          valueArbitrary,
          GENERATED_VALUE_COUNT,
          SEED + fieldIndex,
        ),
      ];
      return values.map(value => ({
        [part]: {
          ...validInput[part],
          [name]: isJson ? value : formatAsText(value),
        },
      }));
    },
  );
  const withBadFile = route.isMultipart
    ? generateBadFiles(validInput.file).map(file => ({ file }))
    : [];
  const withBadBody =
    route.body || route.isMultipart
      ? BAD_BODIES.map(rawBody => ({ rawBody }))
      : [];
  const withBadQuery = {
    query: 'cursor=1&cursor=2&since[a]=%00&serialNorm=%ED%A0%80',
  };
  return [...withBadField, ...withBadFile, ...withBadBody, withBadQuery].map(
    variant => ({ ...validInput, ...variant }),
  );
}
