import { normalizeSearchText } from './search';

/** Removes case, accents and repeated whitespace, as the server does. */
export function buildNameKey(name: string): string {
  return normalizeSearchText(name).trim().replace(/\s+/g, ' ');
}

/** Without a company, the contact is the customer. */
export function getCustomerName(names: {
  company: string;
  contactName: string;
}): string {
  return names.company || names.contactName;
}

/** An absent `filterName` matches every customer. */
export function matchesCustomer(
  filterName: string | null | undefined,
  name: string,
): boolean {
  return !filterName || buildNameKey(filterName) === buildNameKey(name);
}
