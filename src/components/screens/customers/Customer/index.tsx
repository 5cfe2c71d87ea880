import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  HeroCard,
  HeroChip,
  HeroChipRow,
  PagedList,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Text,
} from 'src/components/common';
import type { ScreenProps } from 'src/routes/types';
import { spacing } from 'src/theme';
import { formatDay } from 'src/utils/dates';

import { TimelineRow } from './components/TimelineRow';
import type { TimelineItem } from './timeline';
import { useCustomer } from './useCustomer';

function renderItem(item: TimelineItem) {
  return <TimelineRow item={item} />;
}

function getSectionTitle(item: TimelineItem): string {
  return formatDay(item.at);
}

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>) {
  const { name } = route.params;
  const { timeline, latestEntry, email } = useCustomer(name);
  // The customer is a person when their entries have no company.
  const company = latestEntry?.company === '' ? '' : name;
  const contactName = latestEntry?.contactName ?? '';
  const hasContact = company !== '' && contactName !== '';

  return (
    <Screen>
      <ScreenHeader title="Customer" />
      <PagedList
        list={timeline}
        renderItem={renderItem}
        getSectionTitle={getSectionTitle}
        header={
          <HeroCard style={styles.hero}>
            <Text role="heading" variant="title" color="onHero">
              {name}
            </Text>
            {(hasContact || email) && (
              <HeroChipRow>
                {hasContact && (
                  <HeroChip icon="account-outline" label={contactName} />
                )}
                {email && <HeroChip icon="email-outline" label={email} />}
              </HeroChipRow>
            )}
          </HeroCard>
        }
        empty={{
          icon: 'timeline-text-outline',
          title: 'No history yet',
          message: 'Log an entry or start a quote, and it will show here.',
        }}
      />
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            label="New quote"
            onPress={() =>
              navigation.navigate('QuoteBuilder', { customer: { name, email } })
            }
          />
          <Button
            label="Log entry"
            onPress={() =>
              navigation.navigate('EntryForm', {
                prefill: { company, contactName },
              })
            }
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
