import type {
  CustomerSuggestion,
  SuggestionKind,
} from 'src/networking/customers';
import type { Entry } from 'src/networking/entries';
import type { Feedback } from 'src/networking/feedback';
import type { Quotation } from 'src/networking/quotations';
import { buildNameKey, getCustomerName } from 'src/utils/customerNames';
import { EMAIL_PATTERN } from 'src/utils/validation';

import { getListedAt } from './resources/quotations';

/** The API's default `limit`. */
const MAX_SUGGESTION_COUNT = 4;

interface CustomerRecords {
  entries: readonly Entry[];
  quotations: readonly Quotation[];
  feedback: readonly Feedback[];
}

/** A suggestion with the values that a search needs, computed once. */
export interface IndexedSuggestion extends CustomerSuggestion {
  customerKey: string;
  contactKey: string;
  time: number;
}

/** A draft may hold a half-typed address. */
export function hasCompleteEmail({ customerEmail }: Quotation): boolean {
  return EMAIL_PATTERN.test(customerEmail);
}

/** Returns one suggestion for each record, as the API would describe it. */
export function describeRecords({
  entries,
  quotations,
  feedback,
}: CustomerRecords): CustomerSuggestion[] {
  return [
    ...entries.map(({ company, contactName, occurredAt }) => ({
      company,
      contactName,
      email: null,
      lastActivityAt: occurredAt,
    })),
    ...quotations.map(quotation => ({
      company: quotation.customerName,
      contactName: '',
      email: hasCompleteEmail(quotation) ? quotation.customerEmail : null,
      lastActivityAt: getListedAt(quotation),
    })),
    ...feedback.map(({ customerName, createdAt }) => ({
      company: customerName,
      contactName: '',
      email: null,
      lastActivityAt: createdAt,
    })),
  ];
}

export function indexSuggestions(
  suggestions: readonly CustomerSuggestion[],
): IndexedSuggestion[] {
  return suggestions.map(suggestion => ({
    ...suggestion,
    customerKey: buildNameKey(getCustomerName(suggestion)),
    contactKey: buildNameKey(suggestion.contactName),
    time: Date.parse(suggestion.lastActivityAt),
  }));
}

function sortNewestFirst(
  suggestions: IndexedSuggestion[],
): IndexedSuggestion[] {
  return suggestions.sort((first, second) => second.time - first.time);
}

function findEmail(
  suggestions: readonly IndexedSuggestion[],
  customerKey: string,
): string | null {
  const candidates = suggestions.filter(
    suggestion => suggestion.email && suggestion.customerKey === customerKey,
  );
  return sortNewestFirst(candidates)[0]?.email ?? null;
}

/** Mirrors `GET /customers`: the newest match of each customer or contact. */
export function searchSuggestions(
  suggestions: readonly IndexedSuggestion[],
  kind: SuggestionKind,
  searchText: string,
): IndexedSuggestion[] {
  const prefixes = buildNameKey(searchText).split(' ');
  const matches = suggestions.filter(({ customerKey, contactKey }) => {
    const words = ` ${customerKey} ${contactKey}`;
    return (
      (kind === 'contact' ? contactKey : customerKey) !== '' &&
      prefixes.every(prefix => words.includes(` ${prefix}`))
    );
  });

  const newestByKey = new Map<string, IndexedSuggestion>();
  for (const match of sortNewestFirst(matches)) {
    const key = `${match.customerKey}\n${
      kind === 'contact' ? match.contactKey : ''
    }`;
    if (!newestByKey.has(key)) {
      newestByKey.set(key, match);
    }
  }
  return [...newestByKey.values()]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(match => ({
      ...match,
      email: findEmail(suggestions, match.customerKey),
    }));
}
