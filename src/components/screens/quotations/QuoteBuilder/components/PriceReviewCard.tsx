import { useState } from 'react';

import {
  IconButton,
  IconCircle,
  ListRow,
  RowGroup,
} from 'src/components/common';
import { getItemTitle } from 'src/components/screens/quotations/quotationLabels';
import type { PriceReview, Quotation } from 'src/networking/quotations';
import { formatMoney } from 'src/utils/money';
import { formatCount } from 'src/utils/text';

interface PriceReviewCardProps {
  draft: Quotation;
  review: PriceReview;
}

/** Tells which catalogue prices differ from the duplicated quotation's. */
export function PriceReviewCard({
  draft: { items, currency },
  review: { priceChanges, unavailableItemIndexes },
}: PriceReviewCardProps) {
  const [isDismissed, setIsDismissed] = useState(false);
  const changeCount = priceChanges.length;
  if (isDismissed || changeCount + unavailableItemIndexes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="tag-outline" tone="warning" />}
        title={
          changeCount > 0
            ? `${formatCount(changeCount, 'price')} changed`
            : 'Check these prices'
        }
        subtitle="Since the original"
        control={
          <IconButton
            icon="close"
            label="Hide price changes"
            color="tertiary"
            onPress={() => setIsDismissed(true)}
          />
        }
      />
      {priceChanges.map(change => (
        <ListRow
          key={change.itemIndex}
          title={getItemTitle(change.description)}
          subtitle={[
            `Was ${formatMoney(change.previousUnitPrice, currency)}`,
            `now ${formatMoney(change.unitPrice, currency)}`,
          ].join(', ')}
          subtitleLineCount={2}
        />
      ))}
      {unavailableItemIndexes.map(itemIndex => (
        <ListRow
          key={itemIndex}
          title={getItemTitle(items[itemIndex]?.description ?? '')}
          subtitle={`No longer in the catalogue in ${currency}. Price kept.`}
          subtitleLineCount={2}
        />
      ))}
    </RowGroup>
  );
}
