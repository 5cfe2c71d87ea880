import { type ComponentRef, useMemo, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import type { Option } from 'src/components/common/controls/Chip';
import { Icon } from 'src/components/common/display/Icon';
import { OptionRow } from 'src/components/common/sheets/OptionRow';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from 'src/theme';

import { type BoundFieldProps, Field, useFieldStyles } from './Field';

interface SelectFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output> {
  options: readonly Option<string>[];
  placeholder?: string;
  /** Adds a search input to the menu, for a long list. */
  isSearchable?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = 'Select',
  isSearchable = false,
}: SelectFieldProps<Values, Output>) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [menuPosition, setMenuPosition] = useState<'auto' | 'top'>('auto');
  const anchorRef = useRef<ComponentRef<typeof View>>(null);
  const windowHeight = useWindowDimensions().height;
  // `Dropdown` writes an `_index` property to each item, so it gets copies.
  const items = useMemo(() => options.map(item => ({ ...item })), [options]);
  const selected = options.find(({ value }) => value === field.value);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
    // By itself, `Dropdown` opens downwards even when few rows fit there.
    anchorRef.current?.measureInWindow((_left, top) =>
      setMenuPosition(top > windowHeight / 2 ? 'top' : 'auto'),
    );
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View ref={anchorRef} collapsable={false}>
        <Dropdown
          accessibilityLabel={`${label}: ${selected?.label ?? placeholder}`}
          data={items}
          labelField="label"
          valueField="value"
          value={field.value}
          placeholder={placeholder}
          search={isSearchable}
          searchPlaceholder="Search"
          searchPlaceholderTextColor={colors.text.tertiary}
          autoScroll={false}
          inverted={false}
          onChange={(option: Option<string>) => field.onChange(option.value)}
          onFocus={handleOpen}
          dropdownPosition={menuPosition}
          onBlur={() => {
            setIsOpen(false);
            field.onBlur();
          }}
          renderLeftIcon={() => (
            <View style={styles.leading}>
              {selected?.icon && (
                <View style={styles.icon}>
                  <Icon name={selected.icon} size="md" color="brand" />
                </View>
              )}
            </View>
          )}
          renderRightIcon={() => (
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="md" />
          )}
          renderItem={(option: Option<string>) => (
            <OptionRow {...option} isSelected={option.value === field.value} />
          )}
          fontFamily={fonts.regular}
          activeColor={colors.tint.brand}
          selectedTextProps={{
            numberOfLines: 1,
            maxFontSizeMultiplier: MAX_FONT_SCALE,
          }}
          style={[
            fieldStyles.box,
            styles.box,
            isOpen && fieldStyles.focused,
            fieldState.invalid && fieldStyles.invalid,
          ]}
          selectedTextStyle={fieldStyles.value}
          placeholderStyle={[fieldStyles.value, fieldStyles.placeholder]}
          containerStyle={styles.menu}
          inputSearchStyle={styles.search}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  // Its height extends the pressable area of `Dropdown` to a full touch target.
  leading: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  icon: { paddingLeft: spacing.sm },
  menu: {
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  search: {
    borderRadius: radii.full,
    borderColor: colors.divider,
    color: colors.text.primary,
  },
}));
