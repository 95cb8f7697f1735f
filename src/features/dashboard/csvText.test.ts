import { parse } from 'papaparse';
import { createCsvText } from './csvText';

function roundTripCell(cell) {
  return parse(createCsvText([[cell]]), { delimiter: ',' }).data[0][0];
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n2', '00123456', '142300123456', '1234E567'])(
  'marks %j as text',
  (cell) => {
    expect(roundTripCell(cell)).toBe(`'${cell}`);
  },
);

test.each(['48120937', 'Gdańsk', 'Portland, "OR"', '2027-03-10 18:00'])(
  'leaves %j unchanged',
  (cell) => {
    expect(roundTripCell(cell)).toBe(cell);
  },
);
