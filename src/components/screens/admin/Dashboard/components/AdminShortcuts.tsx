import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, ShortcutRow } from 'src/components/common';

export function AdminShortcuts() {
  const { navigate } = useNavigation();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  return (
    <>
      <ShortcutRow
        shortcuts={[
          {
            label: 'Team',
            icon: 'account-multiple-outline',
            tone: 'brand',
            onPress: () => navigate('Team'),
          },
          {
            label: 'Entries',
            icon: 'notebook-outline',
            tone: 'info',
            onPress: () => navigate('EntriesReview'),
          },
          {
            label: 'Quotes',
            icon: 'file-document-outline',
            tone: 'violet',
            onPress: () => navigate('QuotesReview'),
          },
          {
            label: 'Map',
            icon: 'map-outline',
            tone: 'warning',
            onPress: () => navigate('TeamMap'),
          },
          {
            label: 'More',
            icon: 'dots-horizontal',
            tone: 'neutral',
            onPress: () => setIsMoreOpen(true),
          },
        ]}
      />
      <ActionSheet
        title="More"
        isOpen={isMoreOpen}
        onClose={() => setIsMoreOpen(false)}
        actions={[
          {
            label: 'Feedback review',
            description: 'Complaints and feature requests',
            icon: 'message-alert-outline',
            tone: 'warning',
            onPress: () => navigate('FeedbackReview'),
          },
          {
            label: 'Products',
            description: 'The catalogue and its prices',
            icon: 'package-variant-closed',
            tone: 'violet',
            onPress: () => navigate('Products'),
          },
          {
            label: 'Stakeholders',
            description: 'Who hears about feedback',
            icon: 'card-account-mail-outline',
            tone: 'info',
            onPress: () => navigate('Stakeholders'),
          },
          {
            label: 'Company',
            description: 'Your details on quotations',
            icon: 'domain',
            tone: 'brand',
            onPress: () => navigate('Company'),
          },
          {
            label: 'Account',
            description: 'Password, theme and sign-out',
            icon: 'account-circle-outline',
            tone: 'neutral',
            onPress: () => navigate('Account'),
          },
        ]}
      />
    </>
  );
}
