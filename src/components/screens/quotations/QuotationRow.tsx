import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow, Text } from 'src/components/common';
import { SyncBadge } from 'src/components/screens/shared/SyncStatus';
import { useQuotationWrite } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import type { Quotation } from 'src/networking/quotations';
import { getListedAt } from 'src/offline/resources/quotations';
import { useIsLargeText } from 'src/theme';
import { formatDay } from 'src/utils/dates';
import { formatMoney } from 'src/utils/money';
import { joinParts } from 'src/utils/text';

import {
  getCustomerLabel,
  getOutcomeAppearance,
  getStatusAppearance,
  isEditable,
} from './quotationLabels';
import { QuotationRowMenu } from './QuotationRowMenu';

interface QuotationRowProps {
  quotation: Quotation;
  showsOwner?: boolean;
  /** For a row outside a section that names its day. */
  showsDay?: boolean;
  /** Adds a menu with Open, Duplicate and Delete. */
  hasMenu?: boolean;
}

function StatusBadge({ quotation }: { quotation: Quotation }) {
  const status = getStatusAppearance(quotation);
  const outcome = getOutcomeAppearance(quotation);
  return (
    <Badge
      label={joinParts(status.label, outcome?.label)}
      tone={(outcome ?? status).tone}
    />
  );
}

export function QuotationRow({
  quotation,
  showsOwner,
  showsDay,
  hasMenu,
}: QuotationRowProps) {
  const navigation = useNavigation();
  const write = useQuotationWrite(quotation.id);
  const isOwner = useCurrentUser().id === quotation.ownerId;
  const isOwnDraft = isOwner && isEditable(quotation);
  const isLargeText = useIsLargeText();
  const figures = (
    <>
      <Text variant="label" weight="semibold" numberOfLines={1}>
        {formatMoney(quotation.total, quotation.currency)}
      </Text>
      {write ? (
        <SyncBadge write={write} />
      ) : (
        <StatusBadge quotation={quotation} />
      )}
    </>
  );

  function openQuotation() {
    // The detail screen explains and resolves a refused write.
    const screenName =
      isOwnDraft && !write?.refusal ? 'QuoteBuilder' : 'QuotationDetail';
    navigation.navigate(screenName, { quotationId: quotation.id });
  }

  return (
    <ListRow
      title={getCustomerLabel(quotation)}
      titleColor={quotation.customerName ? 'primary' : 'tertiary'}
      subtitle={joinParts(
        quotation.number ?? 'Not sent yet',
        showsOwner ? quotation.ownerName : undefined,
        showsDay ? formatDay(getListedAt(quotation)) : undefined,
      )}
      subtitleLineCount={2}
      footer={isLargeText && figures}
      trailing={!isLargeText && figures}
      control={
        hasMenu && (
          <QuotationRowMenu
            quotation={quotation}
            canDelete={isOwnDraft}
            onOpen={openQuotation}
          />
        )
      }
      onPress={openQuotation}
    />
  );
}

export function getQuotationSectionTitle(quotation: Quotation): string {
  return formatDay(getListedAt(quotation));
}
