import {
  type Appearance,
  createOptions,
} from 'src/components/screens/shared/options';
import type { EntryType } from 'src/networking/entries';

interface EntryTypeAppearance extends Appearance {
  pluralLabel: string;
}

export const ENTRY_TYPES: Record<EntryType, EntryTypeAppearance> = {
  meeting: {
    label: 'Meeting',
    pluralLabel: 'Meetings',
    icon: 'account-group-outline',
    tone: 'brand',
  },
  call: {
    label: 'Call',
    pluralLabel: 'Calls',
    icon: 'phone-outline',
    tone: 'info',
  },
  chat: {
    label: 'Chat',
    pluralLabel: 'Chats',
    icon: 'chat-outline',
    tone: 'violet',
  },
  other: {
    label: 'Other',
    pluralLabel: 'Other',
    icon: 'note-text-outline',
    tone: 'neutral',
  },
};

export const ENTRY_TYPE_OPTIONS = createOptions(ENTRY_TYPES);
export const ENTRY_TYPE_FILTER_OPTIONS = ENTRY_TYPE_OPTIONS.map(
  ({ value }) => ({ value, label: ENTRY_TYPES[value].pluralLabel }),
);
