import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Text } from 'src/components/common';
import { useCurrentUser } from 'src/hooks/services';
import { spacing } from 'src/theme';
import { ROLE_LABELS } from 'src/utils/roles';
import { joinParts } from 'src/utils/text';

export function ProfileSummary() {
  const { name, email, role, region } = useCurrentUser();
  return (
    <View style={styles.summary}>
      <Avatar name={name} size="xl" />
      <View style={styles.identity}>
        <Text variant="heading" align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text color="secondary" align="center" numberOfLines={2}>
          {email}
        </Text>
      </View>
      <Badge label={joinParts(ROLE_LABELS[role], region)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  identity: { alignSelf: 'stretch' },
});
