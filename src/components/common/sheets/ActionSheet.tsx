import type { Action } from 'src/components/common/controls/TextLink';
import type { IconName } from 'src/components/common/display/Icon';
import { IconCircle } from 'src/components/common/display/IconCircle';
import { ListRow } from 'src/components/common/lists/ListRow';
import type { Tone } from 'src/theme';

import { Sheet, type SheetControlProps } from './Sheet';

export interface SheetAction extends Action {
  icon: IconName;
  tone?: Tone;
  description?: string;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
}

/** Closes itself before it calls the selected action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps} layout="rows">
      {actions.map(({ label, icon, tone, description, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={tone === 'danger' ? 'danger' : 'primary'}
          subtitle={description}
          accessibilityLabel={label}
          leading={<IconCircle icon={icon} tone={tone} />}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
