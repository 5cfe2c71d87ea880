import { type ReactElement, useState } from 'react';

import { SearchSheet } from 'src/components/common';
import { matchesSearch } from 'src/utils/search';
import { createStaticList } from 'src/utils/staticList';

export interface NamedMember {
  id: string;
  name: string;
}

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
      list={createStaticList(items)}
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
