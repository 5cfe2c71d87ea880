import { useNavigation } from '@react-navigation/native';

import {
  Card,
  DetailRow,
  HeroCard,
  HeroChip,
  HeroChipRow,
  RecordView,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  Text,
} from 'src/components/common';
import { CustomerLink } from 'src/components/screens/customers/CustomerLink';
import { ENTRY_TYPES } from 'src/components/screens/entries/entryTypes';
import { SyncBanner } from 'src/components/screens/shared/SyncStatus';
import { useEntry, useEntryActions, useEntryWrite } from 'src/hooks/entries';
import { useCurrentUser } from 'src/hooks/services';
import type { Entry } from 'src/networking/entries';
import type { ScreenProps } from 'src/routes/types';
import { formatDay, formatDayTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

import { EntryFooter } from './components/EntryFooter';

const COORDINATE_DECIMALS = 4;

function formatLocation({ lat, lng }: NonNullable<Entry['location']>): string {
  const latitude = Math.abs(lat).toFixed(COORDINATE_DECIMALS);
  const longitude = Math.abs(lng).toFixed(COORDINATE_DECIMALS);
  return `${latitude}° ${lat < 0 ? 'S' : 'N'}, ${longitude}° ${
    lng < 0 ? 'W' : 'E'
  }`;
}

function formatFollowUp({ followUpAt, followUpDoneAt }: Entry): string {
  if (!followUpAt) {
    return 'None';
  }
  return joinParts(formatDay(followUpAt), followUpDoneAt && 'Done');
}

function EntryDetail({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const isOwner = useCurrentUser().id === entry.ownerId;
  const write = useEntryWrite(entry.id);
  const { discardEntryWrite } = useEntryActions();
  const { label, icon } = ENTRY_TYPES[entry.type];
  const editEntry = () =>
    navigation.navigate('EntryForm', { entryId: entry.id });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Entry" />}
      footer={
        isOwner &&
        !write?.refusal && <EntryFooter entry={entry} onEdit={editEntry} />
      }
    >
      <SyncBanner
        write={write}
        recordName={entry.contactName}
        onEdit={editEntry}
        onDiscard={() => {
          navigation.goBack();
          discardEntryWrite(entry.id);
        }}
      />
      <HeroCard>
        {entry.company ? (
          <>
            <CustomerLink variant="label" name={entry.company} />
            <Text variant="title" color="onHero">
              {entry.contactName}
            </Text>
          </>
        ) : (
          <CustomerLink variant="title" name={entry.contactName} />
        )}
        <HeroChipRow>
          <HeroChip icon={icon} label={label} />
          <HeroChip label={formatDayTime(entry.occurredAt)} />
        </HeroChipRow>
      </HeroCard>
      <SectionHeader title="Notes" />
      <Card>
        <Text selectable color={entry.notes ? 'primary' : 'tertiary'}>
          {entry.notes || 'No notes'}
        </Text>
      </Card>
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow
          icon="calendar-check-outline"
          label="Follow-up"
          value={formatFollowUp(entry)}
        />
        <DetailRow
          icon="map-marker-outline"
          label="Location"
          value={
            entry.location ? formatLocation(entry.location) : 'Not attached'
          }
        />
        <DetailRow
          icon="account-outline"
          label="Logged by"
          value={entry.ownerName}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const state = useEntry(route.params.entryId);
  return (
    <RecordView state={state} title="Entry" missingTitle="Entry not found">
      {entry => <EntryDetail entry={entry} />}
    </RecordView>
  );
}
