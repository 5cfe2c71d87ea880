import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { TextField } from 'src/components/common';
import { spacing } from 'src/theme';

import { SuggestionList, type SuggestionOptions } from './SuggestionList';

/** The options of `setValue` for a value that a suggestion fills in. */
export const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CustomerFieldProps<Values extends FieldValues>
  extends SuggestionOptions,
    Pick<
      TextInputProps,
      'autoFocus' | 'onSubmitEditing' | 'placeholder' | 'returnKeyType'
    > {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  label: string;
}

/** A name field that suggests known customers while the user types in it. */
export function CustomerField<Values extends FieldValues>({
  form,
  name,
  kind,
  showsEmail,
  onSelect,
  ...fieldProps
}: CustomerFieldProps<Values>) {
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    // Only a keystroke has a `type`. Any other change of the form closes the list.
    const subscription = form.watch((_values, change) => {
      const isTyped = change.name === name && change.type === 'change';
      setSearchText(isTyped ? String(form.getValues(name)).trim() : '');
    });
    return subscription.unsubscribe;
  }, [form, name]);

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        control={form.control}
        name={name}
        variant="name"
        autoComplete="off"
        onEndEditing={() => setSearchText('')}
      />
      {searchText !== '' && (
        <SuggestionList
          searchText={searchText}
          kind={kind}
          showsEmail={showsEmail}
          onSelect={suggestion => {
            setSearchText('');
            onSelect(suggestion);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
