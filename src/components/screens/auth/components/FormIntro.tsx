import { StyleSheet, View } from 'react-native';

import { IconCircle, type IconName, Text } from 'src/components/common';
import { spacing } from 'src/theme';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} size="lg" />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, padding: spacing.xs },
  title: { marginTop: spacing.md },
});
