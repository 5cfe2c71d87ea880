import type { IconName, Option } from 'src/components/common';
import type { EntryType } from 'src/networking/entries';
import type { Tone } from 'src/theme';

interface EntryTypeStyle {
  label: string;
  pluralLabel: string;
  icon: IconName;
  tone: Tone;
}

export const ENTRY_TYPES: Record<EntryType, EntryTypeStyle> = {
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

function createOptions(labelKey: 'label' | 'pluralLabel'): Option<EntryType>[] {
  return Object.entries(ENTRY_TYPES).map(([value, style]) => ({
    value: value as EntryType,
    label: style[labelKey],
    icon: labelKey === 'label' ? style.icon : undefined,
  }));
}

export const ENTRY_TYPE_OPTIONS = createOptions('label');
export const ENTRY_TYPE_FILTER_OPTIONS = createOptions('pluralLabel');
