/** Trade abbreviations, whose digits are a length in feet and no ISO size code. */
const TRADE_CODES: [pattern: RegExp, isoType: string][] = [
  [/^20(DV|DC|GP|ST|DRY)$/, '22G1'],
  [/^40(DV|DC|GP|ST|DRY)$/, '42G1'],
  [/^40(HC|HQ)$/, '45G1'],
  [/^45(HC|HQ)$/, 'L5G1'],
  [/^20(RF|RE)$/, '22R1'],
  [/^40(RF|RE)$/, '42R1'],
  [/^40(RH|HR|RQ)$/, '45R1'],
  [/^20OT$/, '22U1'],
  [/^40OT$/, '42U1'],
  [/^20FR$/, '22P1'],
  [/^40FR$/, '42P1'],
  [/^20TK$/, '22T0'],
];

/** The usual detailed type for each type group, and for the numeric types of the 1984 edition. */
const TYPE_CODES: [pattern: RegExp, typeCode: string][] = [
  [/^(VH|1[15-7])$/, 'V0'],
  [/^(GP|[01]\d)$/, 'G1'],
  [/^(HR|HI|2\d)$/, 'H0'],
  [/^(RT|RE|RS|[34]\d)$/, 'R1'],
  [/^(UT|5\d)$/, 'U1'],
  [/^PL$/, 'P0'],
  [/^(PC|6[34])$/, 'P3'],
  [/^(PF|6\d)$/, 'P1'],
  [/^(TN|TD|TG|7\d)$/, 'T0'],
  [/^(BU|BK|8\d)$/, 'B0'],
];

/** The 1984 edition had separate sizes with a gooseneck tunnel, and 9 for lengths over 40 feet. */
const OLD_SIZE_CODES: Record<string, string> = {
  21: '20',
  23: '22',
  24: '25',
  41: '40',
  43: '42',
  44: '45',
  94: 'L5',
  95: 'L5',
};

/** The current ISO 6346 size and type code for an upper-case `code`, or undefined if it has none. */
export function normalizeIsoType(code: string): string | undefined {
  const compactCode = code.replace(/[\s'’-]/g, '');
  const tradeType = TRADE_CODES.find(([pattern]) => pattern.test(compactCode))?.[1];
  if (tradeType) return tradeType;

  const size = compactCode.slice(0, 2);
  const type = compactCode.slice(2);
  const currentType = TYPE_CODES.find(([pattern]) => pattern.test(type))?.[1] ?? type;
  const isoType = `${OLD_SIZE_CODES[size] ?? size}${currentType}`;
  return /^[1-4A-P][0-9C-P][A-Z]\d$/.test(isoType) ? isoType : undefined;
}
