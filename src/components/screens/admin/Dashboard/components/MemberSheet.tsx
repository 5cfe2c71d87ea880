import { type ReactElement, useState } from 'react';

import { SearchSheet } from 'src/components/common';
import { matchesSearch } from 'src/utils/search';

export interface NamedMember {
  id: string;
  name: string;
}

const LOADED_LIST = {
  isLoading: false,
  errorMessage: null,
  isOffline: false,
  isLoadingMore: false,
  loadMore: () => undefined,
  refresh: () => Promise.resolve(),
};

interface MemberSheetProps<Member> {
  title: string;
  members: readonly Member[];
  isOpen: boolean;
  onClose(): void;
  renderMember(member: Member): ReactElement;
}

/** Every member behind a figure, with a search by name. */
export function MemberSheet<Member extends NamedMember>({
  members,
  renderMember,
  ...sheetProps
}: MemberSheetProps<Member>) {
  const [searchText, setSearchText] = useState('');
  const items = members.filter(({ name }) => matchesSearch(searchText, [name]));
  return (
    <SearchSheet
      {...sheetProps}
      list={{ ...LOADED_LIST, items }}
      renderItem={renderMember}
      searchPlaceholder="Search name"
      searchText={searchText}
      onSearch={setSearchText}
      empty={{
        icon: 'account-check-outline',
        title: 'Nobody',
        message: 'No member is on this list right now.',
      }}
    />
  );
}
