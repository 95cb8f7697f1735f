import { describeIsoType, getContainerType } from './isoType';

test.each([
  ['22G1', "20'"],
  ['45R1', "40' HC reefer"],
  ['L5G1', "45' HC"],
  ['42U1', "40' open top"],
  ['Z9Z9', 'Z9Z9'],
  ['', ''],
])('describes %j as %j', (isoType, expected) => {
  expect(describeIsoType(isoType)).toBe(expected);
});

test.each([
  ['22G1', '20DV'],
  ['42G1', '40DV'],
  ['45G1', '40HC'],
  ['22R1', '20RF'],
  ['45R1', '40RH'],
  ['22T6', undefined],
  ['', undefined],
])('maps %j to the container type %s', (isoType, expected) => {
  expect(getContainerType(isoType)).toBe(expected);
});
