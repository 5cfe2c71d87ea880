import { FlatList } from 'react-native';

import type { Option } from 'src/components/common/controls/Chip';
import { Touchable } from 'src/components/common/controls/Touchable';

import { OptionRow } from './OptionRow';
import { Sheet, type SheetControlProps } from './Sheet';

const INITIAL_ROW_COUNT = 16;

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice from a list of any length. It closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} layout="fixed">
      <FlatList
        data={options}
        keyExtractor={option => String(option.value)}
        initialNumToRender={INITIAL_ROW_COUNT}
        alwaysBounceVertical={false}
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            feedback="highlight"
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          >
            <OptionRow {...option} isSelected={option.value === value} />
          </Touchable>
        )}
      />
    </Sheet>
  );
}
