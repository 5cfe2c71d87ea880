import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from 'src/components/common';
import { sizes, spacing } from 'src/theme';

interface CustomerLinkProps {
  name: string;
  /** `label` is the first line of the card, and `title` its main line. */
  variant: 'label' | 'title';
}

/** A customer's name in a `HeroCard`, which opens their timeline. */
export function CustomerLink({ name, variant }: CustomerLinkProps) {
  const navigation = useNavigation();
  const isTitle = variant === 'title';
  return (
    <Touchable
      aria-label={`Customer history: ${name}`}
      onPress={() => navigation.navigate('Customer', { name })}
      style={[styles.link, !isTitle && styles.firstLine]}
    >
      {!isTitle && <Icon name="domain" size="sm" color="onHeroMuted" />}
      <Text
        variant={variant}
        color={isTitle ? 'onHero' : 'onHeroMuted'}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon
        name="chevron-right"
        size={isTitle ? 'lg' : 'md'}
        color="onHeroMuted"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // The touch target extends into the card's padding.
  firstLine: {
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
