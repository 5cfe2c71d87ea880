import { readFileSync } from 'node:fs';

import { calculateLineTotal, calculateTotals } from './totals';

/** The server's tests read the same cases. */
const cases = JSON.parse(
  readFileSync('server/tests/quotations/totals.json', 'utf8'),
);

it.each(cases)('$name', ({ items, taxPct, name: _name, ...expected }) => {
  const totals = calculateTotals(items, taxPct);

  expect({ ...totals, lineTotals: items.map(calculateLineTotal) }).toEqual(
    expected,
  );
});
