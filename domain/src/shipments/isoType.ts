import {
  CONTAINER_TYPE_LABELS,
  containerTypeSchema,
  type ContainerType,
} from '../common/containerType';

const LENGTHS_BY_CODE: Record<string, string> = {
  1: "10'",
  2: "20'",
  3: "30'",
  4: "40'",
  L: "45'",
};
const HIGH_CUBE_HEIGHT_CODES = ['5', '6', 'E', 'F', 'N', 'P'];

/** General-purpose containers have no entry: their size alone describes them. */
const TYPES_BY_CODE: Record<string, string> = {
  B: 'bulk',
  H: 'insulated',
  K: 'tank',
  P: 'flat rack',
  R: 'reefer',
  T: 'tank',
  U: 'open top',
  V: 'ventilated',
};

/** "40' HC reefer" for the ISO 6346 code 45R1. An unrecognised `isoType` is returned unchanged. */
export function describeIsoType(isoType: string): string {
  const [lengthCode = '', heightCode = '', typeCode = ''] = isoType;
  const length = LENGTHS_BY_CODE[lengthCode];
  if (!length) return isoType;
  const height = HIGH_CUBE_HEIGHT_CODES.includes(heightCode) ? 'HC' : undefined;
  return [length, height, TYPES_BY_CODE[typeCode]].filter(Boolean).join(' ');
}

/** Undefined for special equipment, such as a tank or a flat rack. */
export function getContainerType(isoType: string): ContainerType | undefined {
  const description = describeIsoType(isoType);
  return containerTypeSchema.options.find((type) => CONTAINER_TYPE_LABELS[type] === description);
}
