import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  Screen,
  ScreenHeader,
  useBottomInset,
} from 'src/components/common';
import { useNow } from 'src/hooks/clock';
import { useUserList } from 'src/hooks/users';
import { usePlatform } from 'src/platform';
import { formatCount } from 'src/utils/text';

import { MemberList } from './components/MemberList';
import { MemberMap } from './components/MemberMap';
import { SelectionPanel } from './components/SelectionPanel';
import { listLocatedMembers } from './memberLocations';
import { useMapAvailability } from './useMapAvailability';

const ALL_MEMBERS = {};

export function TeamMapScreen() {
  const { MapView } = usePlatform();
  const now = useNow();
  const safeAreaInset = useBottomInset();
  const [prefersList, setPrefersList] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [panelHeight, setPanelHeight] = useState(0);

  const team = useUserList(ALL_MEMBERS, { mode: 'complete' });
  const activeMembers = useMemo(
    () => team.items.filter(member => member.active),
    [team.items],
  );
  const members = useMemo(
    () => listLocatedMembers(activeMembers),
    [activeMembers],
  );
  const selectedMembers = members.filter(({ id }) => selectedIds.includes(id));
  const hasSelection = selectedMembers.length > 0;

  const absentCount = activeMembers.length - members.length;
  const notice =
    absentCount > 0
      ? `${formatCount(absentCount, 'member has', 'members have')} no location`
      : null;

  // The list also draws the loading, empty and error states.
  const hasMarkers = members.length > 0 && !team.errorMessage;
  const { failure, handleTilesLoaded, retryLoading } = useMapAvailability(
    hasMarkers && !prefersList,
  );
  const canShowMap = hasMarkers && !failure;

  return (
    <Screen>
      <ScreenHeader
        title="Team map"
        actions={
          canShowMap && (
            <IconButton
              icon={prefersList ? 'map-outline' : 'format-list-bulleted'}
              label={prefersList ? 'Show map' : 'Show list'}
              onPress={() => setPrefersList(!prefersList)}
            />
          )
        }
      />
      {MapView && canShowMap && !prefersList ? (
        <MemberMap
          MapView={MapView}
          members={members}
          selectedIds={selectedIds}
          notice={notice}
          bottomInset={hasSelection ? panelHeight : safeAreaInset}
          now={now}
          onSelect={setSelectedIds}
          onTilesLoaded={handleTilesLoaded}
        />
      ) : (
        <View
          style={[styles.list, hasSelection && { paddingBottom: panelHeight }]}
        >
          <MemberList
            list={{ ...team, items: members }}
            mapFailure={failure}
            notice={notice}
            now={now}
            onSelect={setSelectedIds}
            onRetryMap={retryLoading}
          />
        </View>
      )}
      {hasSelection && (
        <SelectionPanel
          members={selectedMembers}
          now={now}
          onSelect={memberId => setSelectedIds([memberId])}
          onClose={() => setSelectedIds([])}
          onHeightChange={setPanelHeight}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
