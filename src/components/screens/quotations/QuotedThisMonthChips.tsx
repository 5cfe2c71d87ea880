import dayjs from 'dayjs';
import { useMemo } from 'react';

import { HeroChip } from 'src/components/common';
import { useToday } from 'src/hooks/clock';
import { useQuotationList } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import { formatMoney } from 'src/utils/money';
import { sumAmounts } from 'src/utils/totals';

/** One hero chip per currency in which the user has quoted this month. */
export function QuotedThisMonthChips() {
  const ownerId = useCurrentUser().id;
  const startAt = dayjs(useToday()).startOf('month').toISOString();
  const { items } = useQuotationList(
    useMemo(() => ({ ownerId, startAt, status: 'sent' }), [ownerId, startAt]),
    { mode: 'complete' },
  );
  const quotations = items.filter(({ outcome }) => outcome !== 'withdrawn');
  const currencies = [...new Set(quotations.map(({ currency }) => currency))];

  return currencies.sort().map(currency => {
    const sum = sumAmounts(
      quotations
        .filter(quotation => quotation.currency === currency)
        .map(({ total }) => total),
    );
    const label = `${formatMoney(sum, currency, 0)} quoted this month`;
    return <HeroChip key={currency} label={label} />;
  });
}
