import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroCard, Logo, Text } from 'src/components/common';
import { spacing } from 'src/theme';

export function BrandHeader() {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <HeroCard style={[styles.hero, { paddingTop: top + spacing.xxl }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Logo />
      <Text variant="display" color="onHero" style={styles.name}>
        Fieldtally
      </Text>
      <Text variant="body" color="onHeroMuted">
        {'Every visit, quote and follow-up, in\u00A0your\u00A0pocket.'}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxxl,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  name: { marginTop: spacing.md },
});
