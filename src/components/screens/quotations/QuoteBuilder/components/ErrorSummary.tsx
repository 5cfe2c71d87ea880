import { type Control, useFormState } from 'react-hook-form';

import { Banner } from 'src/components/common';
import {
  QUOTE_LABELS,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';

const MAX_LISTED_COUNT = 3;
const FIELD_NAMES = Object.keys(QUOTE_LABELS) as (keyof QuoteValues)[];

/** Names the invalid fields, which may be scrolled out of view. */
export function ErrorSummary({ control }: { control: Control<QuoteValues> }) {
  const { errors } = useFormState({ control });
  const labels = FIELD_NAMES.flatMap(name => {
    const error = errors[name];
    if (Array.isArray(error)) {
      return error.flatMap((lineError, index) =>
        lineError ? [`Item ${index + 1}`] : [],
      );
    }
    return error ? [QUOTE_LABELS[name]] : [];
  });
  if (labels.length === 0) {
    return null;
  }
  const listedLabels = labels.slice(0, MAX_LISTED_COUNT).join(', ');
  const otherCount = labels.length - MAX_LISTED_COUNT;
  const suffix = otherCount > 0 ? ` and ${otherCount} more` : '';
  return (
    <Banner
      tone="danger"
      message={`Check ${listedLabels.toLowerCase()}${suffix}`}
    />
  );
}
