import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconCircle, ListRow, ProgressBar, Text } from 'src/components/common';
import type { Dashboard } from 'src/networking/dashboard';
import { spacing } from 'src/theme';

import { ReportCard } from './ReportCard';

const STEPS = [
  {
    flag: 'hasOrganization',
    title: 'Set up your company',
    description: 'Name, currency and time zone',
    icon: 'domain',
    screen: 'Company',
  },
  {
    flag: 'hasProducts',
    title: 'Add your products',
    description: 'Type them in or import a price list',
    icon: 'package-variant-closed',
    screen: 'Products',
  },
  {
    flag: 'hasStakeholders',
    title: 'Name stakeholders',
    description: 'They get customer feedback by e-mail',
    icon: 'card-account-mail-outline',
    screen: 'Stakeholders',
  },
  {
    flag: 'hasTeam',
    title: 'Invite your team',
    description: 'Each member gets a code by e-mail',
    icon: 'account-plus-outline',
    screen: 'Team',
  },
] as const;

/** Renders nothing once every step is done. */
export function SetupChecklist({ progress }: { progress: Dashboard['setup'] }) {
  const navigation = useNavigation();
  const doneCount = STEPS.filter(step => progress[step.flag]).length;
  if (doneCount === STEPS.length) {
    return null;
  }
  return (
    <ReportCard
      title="Get set up"
      accessory={
        <Text
          variant="caption"
          color="tertiary"
        >{`${doneCount} of ${STEPS.length} done`}</Text>
      }
    >
      <ProgressBar
        label="Set-up progress"
        fraction={doneCount / STEPS.length}
      />
      <View style={styles.steps}>
        {STEPS.map(({ flag, title, description, icon, screen }) => {
          const isDone = progress[flag];
          return (
            <ListRow
              key={flag}
              leading={
                <IconCircle
                  icon={isDone ? 'check' : icon}
                  tone={isDone ? 'brand' : 'neutral'}
                />
              }
              title={title}
              titleColor={isDone ? 'tertiary' : 'primary'}
              subtitle={isDone ? 'Done' : description}
              subtitleLineCount={2}
              accessibilityLabel={isDone ? `${title}: done` : title}
              hasChevron={!isDone}
              onPress={() => navigation.navigate(screen)}
            />
          );
        })}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  steps: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
