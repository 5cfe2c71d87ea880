import { HeroCard, HeroChip, HeroChipRow, Text } from 'src/components/common';
import { CustomerLink } from 'src/components/screens/customers/CustomerLink';
import {
  getCustomerLabel,
  getOutcomeAppearance,
  getStatusAppearance,
} from 'src/components/screens/quotations/quotationLabels';
import type { Quotation } from 'src/networking/quotations';
import { formatShortDate } from 'src/utils/dates';
import { formatMoney } from 'src/utils/money';

/** Longer amounts do not fit the display size on a small phone. */
const MAX_DISPLAY_LENGTH = 11;

export function SummaryHero({ quotation }: { quotation: Quotation }) {
  const { customerName, total, currency, validUntil } = quotation;
  const outcome = getOutcomeAppearance(quotation);
  const amount = formatMoney(total, currency);
  return (
    <HeroCard overline={customerName ? undefined : getCustomerLabel(quotation)}>
      {customerName ? (
        <CustomerLink variant="label" name={customerName} />
      ) : null}
      <Text
        variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        color="onHero"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Text>
      <HeroChipRow>
        <HeroChip label={getStatusAppearance(quotation).label} />
        {outcome && <HeroChip icon={outcome.icon} label={outcome.label} />}
        {validUntil && (
          <HeroChip label={`Valid until ${formatShortDate(validUntil)}`} />
        )}
      </HeroChipRow>
    </HeroCard>
  );
}
