import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  IconCircle,
  ListRow,
  OptionSheet,
  RowGroup,
} from 'src/components/common';
import { useStakeholderList } from 'src/hooks/stakeholders';
import type { ScreenProps } from 'src/routes/types';

const ALL_STAKEHOLDERS = {};

/** Switches the form to an existing stakeholder, and keeps its product. */
export function ExistingStakeholderRow() {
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
          subtitle="Add this product to their list"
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
