import {
  fetchUser,
  fetchUserPage,
  type User,
  type UserFilters,
} from 'src/networking/users';
import type { Resource } from 'src/offline/resource';
import { matchesSearch } from 'src/utils/search';

export const userResource: Resource<User, UserFilters> = {
  name: 'users',
  fetchPage: fetchUserPage,
  fetchRecord: fetchUser,
  matchesFilters: (user, filters) =>
    matchesSearch(filters.searchText, [
      user.name,
      user.email,
      user.region ?? '',
    ]),
  compareRecords: (first, second) => first.name.localeCompare(second.name),
};
