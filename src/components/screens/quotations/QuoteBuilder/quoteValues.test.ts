import { buildOrganization } from 'dev/testing/catalogFactories';
import { buildUser } from 'dev/testing/factories';

import { findSendViolations } from './quoteChecks';
import {
  createBlankDraft,
  createCustomItem,
  getQuoteValues,
  getToday,
} from './quoteValues';

const user = buildUser();
const organization = buildOrganization({ timeZone: 'America/Denver' });
const customer = { name: 'Cedar Hotels', email: 'mei@cedar.example' };

// 23:00 on 31 January in the organization's zone.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T06:00:00Z') }));
afterEach(() => jest.useRealTimers());

it("counts the validity from the organization's day", () => {
  const draft = createBlankDraft(user, organization, undefined);

  expect(draft.validUntil).toBe('2027-03-02');
});

it('prefills the given customer', () => {
  expect(createBlankDraft(user, organization, customer)).toMatchObject({
    customerName: 'Cedar Hotels',
    customerEmail: 'mei@cedar.example',
  });
});

it('can send late on the last day of validity', () => {
  const values = {
    ...getQuoteValues(createBlankDraft(user, organization, customer)),
    items: [createCustomItem('Installation')],
    validUntil: '2027-01-31',
  };

  expect(findSendViolations(values, getToday('America/Denver'))).toEqual([]);
});
