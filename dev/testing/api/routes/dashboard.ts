import dayjs from 'dayjs';

import { defineRoute, type Schemas } from 'dev/testing/api/route';
import type { Records } from 'dev/testing/api/state';
import { formatIsoDay, getRecentDayRange } from 'src/utils/dates';
import { matchesPeriod } from 'src/utils/filters';

import { getOrganization } from './organization';

type Quotation = Schemas['Quotation'];

const FEEDBACK_STATUSES = ['open', 'in_progress', 'closed'] as const;

function sumTotals(quotations: Quotation[]): string {
  return quotations
    .reduce((sum, { total }) => sum + Number(total), 0)
    .toFixed(2);
}

function summarizeQuotations(
  records: Records,
  currency: string,
): Schemas['QuotationSummary'] {
  const sent = records.quotations
    .list()
    .filter(quotation => quotation.sentAt && quotation.currency === currency);
  const listOutcomes = (...outcomes: Quotation['outcome'][]) =>
    sent.filter(({ outcome }) => outcomes.includes(outcome));
  const counted = sent.filter(({ outcome }) => outcome !== 'withdrawn');
  return {
    currency,
    sentCount: counted.length,
    sentValue: sumTotals(counted),
    acceptedCount: listOutcomes('accepted').length,
    acceptedValue: sumTotals(listOutcomes('accepted')),
    lostCount: listOutcomes('declined', 'expired').length,
    withdrawnCount: listOutcomes('withdrawn').length,
    members: records.users
      .list()
      .map(({ id, name, active }) => {
        const owned = counted.filter(({ ownerId }) => ownerId === id);
        return {
          id,
          name,
          active,
          sentCount: owned.length,
          sentValue: sumTotals(owned),
        };
      })
      .filter(member => member.sentCount > 0)
      .sort(
        (first, second) => Number(second.sentValue) - Number(first.sentValue),
      ),
  };
}

function summarizeEntries(
  entries: Schemas['Entry'][],
  dayCount: number,
): Schemas['EntrySummary'] {
  const days = Array.from({ length: dayCount }, (_, index) => {
    const day = formatIsoDay(
      dayjs()
        .subtract(dayCount - 1 - index, 'day')
        .toDate(),
    );
    const entryCount = entries.filter(
      entry => formatIsoDay(entry.occurredAt) === day,
    ).length;
    return { day, entryCount };
  });
  const entryCount = days.reduce((sum, day) => sum + day.entryCount, 0);
  return { days, entryCount, previousEntryCount: entries.length - entryCount };
}

/** The period applies to entries only, and a month counts as 30 days. */
export const dashboardRoutes = [
  defineRoute('GET /dashboard', ({ state, query }) => {
    const { records } = state;
    const dayCount = Number(query.period?.match(/\d+/)?.[0] ?? 30);
    const today = { ...getRecentDayRange(1) };
    const users = records.users.list();
    const activeUsers = users.filter(user => user.active);
    const entries = records.entries.list();
    const todaysEntries = entries.filter(entry =>
      matchesPeriod(today, entry.occurredAt),
    );
    const overdueEntries = entries.filter(
      ({ followUpAt, followUpDoneAt }) =>
        followUpAt && !followUpDoneAt && followUpAt < today.startAt,
    );
    const sentQuotations = records.quotations
      .list()
      .filter(({ sentAt }) => sentAt);
    return {
      period: getRecentDayRange(dayCount),
      today: {
        entryCount: todaysEntries.length,
        quotationCount: sentQuotations.filter(
          ({ sentAt }) => sentAt && matchesPeriod(today, sentAt),
        ).length,
        activeMemberCount: activeUsers.length,
        membersWithoutEntries: activeUsers.filter(user =>
          todaysEntries.every(entry => entry.ownerId !== user.id),
        ),
      },
      entries: summarizeEntries(entries, dayCount),
      quotations: Array.from(
        new Set(sentQuotations.map(({ currency }) => currency)),
        currency => summarizeQuotations(records, currency),
      ),
      feedback: FEEDBACK_STATUSES.map(status => ({
        status,
        feedbackCount: records.feedback
          .list()
          .filter(feedback => feedback.status === status).length,
      })),
      overdueFollowUps: users
        .map(user => ({
          ...user,
          overdueCount: overdueEntries.filter(
            ({ ownerId }) => ownerId === user.id,
          ).length,
        }))
        .filter(member => member.overdueCount > 0),
      setup: {
        hasOrganization: getOrganization(state).name !== null,
        hasProducts: records.products.size > 0,
        hasStakeholders: records.stakeholders.size > 0,
        hasTeam: users.length > 1,
      },
    };
  }),
];
