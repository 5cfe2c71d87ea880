import { View } from 'react-native';

import { Avatar, ListRow, RowGroup } from 'src/components/common';
import { useCustomerSuggestions } from 'src/hooks/customers';
import type {
  CustomerSuggestion,
  SuggestionKind,
} from 'src/networking/customers';
import { getCustomerName } from 'src/utils/customerNames';
import { formatDay } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

export interface SuggestionOptions {
  kind: SuggestionKind;
  /** Shows the address that `onSelect` is going to fill in. */
  showsEmail?: boolean;
  onSelect(suggestion: CustomerSuggestion): void;
}

function SuggestionRow({
  suggestion,
  kind,
  showsEmail,
  onSelect,
}: SuggestionOptions & { suggestion: CustomerSuggestion }) {
  const { company, contactName, email, lastActivityAt } = suggestion;
  const customerName = getCustomerName(suggestion);
  const [title, otherName] =
    kind === 'contact'
      ? [contactName, company]
      : [customerName, company && contactName];
  const detail = (showsEmail && email) || otherName;
  return (
    <ListRow
      leading={<Avatar name={customerName} tone="info" />}
      title={title}
      subtitle={detail}
      trailing={formatDay(lastActivityAt)}
      accessibilityLabel={`Use ${joinParts(title, detail)}`}
      onPress={() => onSelect(suggestion)}
    />
  );
}

export function SuggestionList({
  searchText,
  ...options
}: SuggestionOptions & { searchText: string }) {
  const suggestions = useCustomerSuggestions(options.kind, searchText);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View role="list" aria-label="Suggestions" aria-live="polite">
      <RowGroup>
        {suggestions.map(suggestion => (
          <SuggestionRow
            key={`${suggestion.customerKey}\n${suggestion.contactKey}`}
            suggestion={suggestion}
            {...options}
          />
        ))}
      </RowGroup>
    </View>
  );
}
