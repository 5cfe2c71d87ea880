import { Children, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from 'src/components/common/display/Text';
import {
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from 'src/theme';

const MIN_ROW_ITEM_WIDTH = 160;

/** The props of every field that is bound to react-hook-form. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  children: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  counter?: string;
}

/** Places a label above a control, and its hint or error below. */
export function Field({
  label,
  children,
  hint,
  errorMessage,
  counter,
}: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="caption" weight="medium" color="secondary">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" color="tertiary">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {errorMessage || hint ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'danger' : 'tertiary'}
          style={styles.note}
        >
          {errorMessage || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldRowProps {
  children: ReactNode;
  /** The width that each field needs at the default text size. */
  minWidths?: readonly number[];
}

/** Lays fields side by side, and stacks them when they do not fit. */
export function FieldRow({ children, minWidths }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field, index) => {
        const flexBasis =
          (minWidths?.[index] ?? MIN_ROW_ITEM_WIDTH) * fontScale;
        return (
          field && <View style={[styles.rowItem, { flexBasis }]}>{field}</View>
        );
      })}
    </View>
  );
}

/** The outlined capsule that text, select and date fields share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  value: {
    flex: 1,
    minWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    color: colors.text.primary,
  },
  placeholder: { color: colors.text.tertiary },
}));

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  note: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  rowItem: { flexGrow: 1, flexShrink: 1 },
});
