import { useCallback, useState } from 'react';

import { Banner, PagedList, SearchField } from 'src/components/common';
import type { LocatedMember } from 'src/components/screens/admin/TeamMap/memberLocations';
import type { MapFailure } from 'src/components/screens/admin/TeamMap/useMapAvailability';
import type { ListState } from 'src/utils/listState';
import { matchesSearch } from 'src/utils/search';

import { LocatedMemberRow } from './LocatedMemberRow';

interface MemberListProps {
  list: ListState<LocatedMember>;
  mapFailure: MapFailure | null;
  notice: string | null;
  now: Date;
  onSelect(memberIds: string[]): void;
  onRetryMap(): void;
}

export function MemberList({
  list,
  mapFailure,
  notice,
  now,
  onSelect,
  onRetryMap,
}: MemberListProps) {
  const [searchText, setSearchText] = useState('');
  const items = list.items.filter(({ name, region }) =>
    matchesSearch(searchText, [name, region ?? '']),
  );
  const renderMember = useCallback(
    (member: LocatedMember) => (
      <LocatedMemberRow
        member={member}
        now={now}
        onPress={() => onSelect([member.id])}
      />
    ),
    [now, onSelect],
  );

  return (
    <PagedList
      list={{ ...list, items }}
      renderItem={renderMember}
      isFiltered={searchText.trim() !== ''}
      onClearFilters={() => setSearchText('')}
      offlineMessage="You're offline. Showing the last saved locations as a list."
      empty={{
        icon: 'map-marker-off-outline',
        title: 'No locations yet',
        message:
          'Members appear here once they allow location access and use the app.',
      }}
      toolbar={
        <>
          {mapFailure === 'timeout' && (
            <Banner
              message="The map didn't load, so here is the list."
              action={{ label: 'Retry', onPress: onRetryMap }}
            />
          )}
          {mapFailure === 'unconfigured' && (
            <Banner
              tone="info"
              icon="map-outline"
              message="Maps are not set up in this app, so here is the list."
            />
          )}
          <SearchField
            placeholder="Search name or region"
            value={searchText}
            onChange={setSearchText}
          />
          {notice ? (
            <Banner
              tone="neutral"
              icon="map-marker-off-outline"
              message={notice}
            />
          ) : null}
        </>
      }
    />
  );
}
