import { buildEntry, buildUser } from 'dev/testing/factories';
import { buildDraft } from 'dev/testing/quotationFactories';

import {
  describeRecords,
  indexSuggestions,
  searchSuggestions,
} from './customerSuggestions';

const user = buildUser();
const EARLIER = '2024-01-01T00:00:00Z';

function searchRecords(kind, searchText, { entries = [], drafts = [] }) {
  const suggestions = describeRecords({
    entries: entries.map(values => buildEntry(user, values)),
    quotations: drafts.map(values => buildDraft(user, values)),
    feedback: [],
  });
  return searchSuggestions(indexSuggestions(suggestions), kind, searchText);
}

it.each([
  ['MAR laka', 1],
  ['ana', 1],
  ['arine', 0],
  ['laka foods', 0],
])('matches "%s" by word prefix: %i results', (searchText, resultCount) => {
  const entries = [{ contactName: 'Ana', company: 'Łąka Marine' }];

  expect(searchRecords('customer', searchText, { entries })).toHaveLength(
    resultCount,
  );
});

it('suggests a customer once, in the newest spelling', () => {
  const entries = [
    { company: 'CAFE  LUMIERE', occurredAt: EARLIER },
    { company: 'Café Lumière' },
  ];

  expect(searchRecords('customer', 'cafe', { entries })).toMatchObject([
    { company: 'Café Lumière' },
  ]);
});

it('suggests each contact of a company, newest first', () => {
  const entries = [
    { contactName: 'Ana', company: 'Cedar Hotels', occurredAt: EARLIER },
    { contactName: 'Mei', company: 'Cedar Hotels' },
  ];

  expect(
    searchRecords('contact', 'cedar', { entries, drafts: [{}] }),
  ).toMatchObject([{ contactName: 'Mei' }, { contactName: 'Ana' }]);
});

it('skips a half-typed address for the last complete one', () => {
  const drafts = [
    { customerEmail: 'mei@ced' },
    { customerEmail: 'mei@cedar.example', createdAt: EARLIER },
  ];

  expect(searchRecords('customer', 'cedar', { drafts })).toMatchObject([
    { email: 'mei@cedar.example' },
  ]);
});
