import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  IconCircle,
  ListRow,
  OptionSheet,
  RowGroup,
} from 'src/components/common';
import { useStakeholderList } from 'src/hooks/stakeholders';
import type { ProductReference } from 'src/networking/stakeholders';
import type { ScreenProps } from 'src/routes/types';

const ALL_STAKEHOLDERS = {};

/** Offers to add `product` to an existing stakeholder instead of a new one. */
export function ExistingStakeholderRow({
  product,
}: {
  product: ProductReference;
}) {
  const navigation =
    useNavigation<ScreenProps<'StakeholderForm'>['navigation']>();
  const { items } = useStakeholderList(ALL_STAKEHOLDERS, { mode: 'complete' });
  const [isChoosing, setIsChoosing] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="account-search-outline" tone="info" />}
          title="Already a stakeholder?"
          subtitle={`Give them ${product.name} too`}
          subtitleLineCount={2}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <OptionSheet<string | undefined>
        title="Choose a stakeholder"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={items.map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onChange={stakeholderId => navigation.setParams({ stakeholderId })}
      />
    </>
  );
}
