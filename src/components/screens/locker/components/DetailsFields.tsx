import type { UseFormReturn } from 'react-hook-form';

import { TextField } from 'src/components/common';
import {
  DETAILS_LABELS,
  type DetailsValues,
} from 'src/components/screens/locker/detailsSchema';

interface DetailsFieldsProps {
  form: UseFormReturn<DetailsValues>;
  isReadOnly: boolean;
}

export function DetailsFields({ form, isReadOnly }: DetailsFieldsProps) {
  return (
    <>
      <TextField
        control={form.control}
        name="title"
        label={DETAILS_LABELS.title}
        readOnly={isReadOnly}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('tags')}
      />
      <TextField
        control={form.control}
        name="tags"
        label={DETAILS_LABELS.tags}
        hint="Separate tags with commas."
        placeholder="Optional"
        autoCapitalize="none"
        readOnly={isReadOnly}
        returnKeyType="done"
      />
    </>
  );
}
