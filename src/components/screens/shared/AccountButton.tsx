import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Touchable } from 'src/components/common';
import { useCurrentUser } from 'src/hooks/services';
import { sizes, spacing } from 'src/theme';

export function AccountButton() {
  const navigation = useNavigation();
  const { name } = useCurrentUser();
  return (
    <Touchable
      aria-label="Account"
      onPress={() => navigation.navigate('Account')}
      style={styles.target}
    >
      <Avatar name={name} tone="brand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginRight: spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
