import { type FieldValues, useController } from 'react-hook-form';

import {
  ChipGroup,
  ChoiceChips,
  type Option,
} from 'src/components/common/controls/Chip';

import { type BoundFieldProps, Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

/** A single choice from a few options, shown as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup label={label}>
        <ChoiceChips<unknown>
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </ChipGroup>
    </Field>
  );
}
