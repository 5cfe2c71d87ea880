import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import { useStakeholderList } from 'src/hooks/stakeholders';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Stakeholder } from 'src/networking/stakeholders';
import type { ScreenProps } from 'src/routes/types';
import { spacing } from 'src/theme';
import { formatNumber } from 'src/utils/text';

const NO_FILTERS = { searchText: '' };

function StakeholderRow({ stakeholder }: { stakeholder: Stakeholder }) {
  const navigation = useNavigation();
  const { id, name, email, products } = stakeholder;
  const [firstProduct] = products;
  return (
    <ListRow
      leading={<Avatar name={name} tone="info" />}
      title={name}
      subtitle={email}
      footer={
        <View style={styles.badges}>
          <View style={styles.productBadge}>
            <Badge
              label={firstProduct?.name ?? 'No products'}
              tone={firstProduct ? 'neutral' : 'warning'}
            />
          </View>
          {products.length > 1 && (
            <Badge
              label={`+${formatNumber(products.length - 1)}`}
              tone="neutral"
            />
          )}
        </View>
      }
      hasChevron
      onPress={() =>
        navigation.navigate('StakeholderForm', { stakeholderId: id })
      }
    />
  );
}

function renderStakeholder(stakeholder: Stakeholder) {
  return <StakeholderRow stakeholder={stakeholder} />;
}

export function StakeholdersScreen({
  navigation,
}: ScreenProps<'Stakeholders'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useStakeholderList(filters);
  const addAction = {
    label: 'Add stakeholder',
    icon: 'plus',
    onPress: () => navigation.navigate('StakeholderForm'),
  } as const;
  return (
    <Screen>
      <ScreenHeader title="Stakeholders" />
      <PagedList
        list={list}
        renderItem={renderStakeholder}
        toolbar={
          <SearchField
            placeholder="Search name or e-mail"
            value={values.searchText}
            onChange={text => setFilter('searchText', text)}
          />
        }
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        floatingAction={addAction}
        empty={{
          icon: 'card-account-mail-outline',
          title: 'No stakeholders yet',
          message:
            'Add the people who look after a product, and they get its feedback by e-mail.',
          action: addAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  productBadge: { flexShrink: 1 },
});
