import { getInitials } from 'src/utils/text';

import { Circle, type CircleProps } from './IconCircle';
import { Text } from './Text';

const TEXT_VARIANTS = {
  sm: 'micro',
  md: 'label',
  lg: 'heading',
  xl: 'display',
} as const;

export function Avatar({
  name,
  tone = 'brand',
  size = 'md',
}: CircleProps & { name: string }) {
  return (
    <Circle tone={tone} size={size}>
      <Text
        variant={TEXT_VARIANTS[size]}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
