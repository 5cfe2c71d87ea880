import {
  fetchStakeholder,
  fetchStakeholderPage,
  type Stakeholder,
  type StakeholderFilters,
} from 'src/networking/stakeholders';
import type { Resource } from 'src/offline/resource';
import { matchesSearch } from 'src/utils/search';

export const stakeholderResource: Resource<Stakeholder, StakeholderFilters> = {
  name: 'stakeholders',
  fetchPage: fetchStakeholderPage,
  fetchRecord: fetchStakeholder,
  matchesFilters: ({ name, email }, filters) =>
    matchesSearch(filters.searchText, [name, email]),
  compareRecords: (first, second) => first.name.localeCompare(second.name),
};
