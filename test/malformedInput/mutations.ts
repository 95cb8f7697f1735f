import fc from 'fast-check';

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'A\0B',
    '\ud800',
    "'; --",
    '"',
    '%',
    '\\',
    '__proto__',
    'constructor',
    'NaN',
    '-1',
    '0',
    '1e999',
    '9'.repeat(30),
    'X'.repeat(1500),
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T25:61:00+99:00',
    '1900-01-01',
    '2199-12-31',
  ),
  fc.string({ unit: 'binary' }),
);

const malformedValue = fc.oneof(
  malformedText,
  fc.constantFrom(null, undefined, true, -1, 1e308, 2 ** 31, [], {}, [[null]]),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

/** `validValue` with one part replaced, so that the rest carries it past the first checks. */
export function mutateValue(validValue) {
  return fc
    .tuple(fc.constantFrom(...listPaths(validValue)), malformedValue)
    .map(([path, replacement]) => replaceAtPath(validValue, path, replacement));
}

/** `validText` with one word or one separator replaced. Decoded text has no lone surrogate. */
export function mutateText(validText: string) {
  const tokens = validText.match(/[\w./-]+|[^]/g);
  return fc
    .tuple(fc.nat(tokens.length - 1), malformedText)
    .map(([index, replacement]) => tokens.with(index, replacement).join('').toWellFormed());
}
