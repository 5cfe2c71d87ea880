import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader, TabHeader } from 'src/components/common';
import { FeedbackEditor } from 'src/components/screens/feedback/FeedbackForm/components/FeedbackEditor';
import { SegmentedControl } from 'src/components/screens/feedback/SegmentedControl';
import { useCurrentUser } from 'src/hooks/services';
import { spacing } from 'src/theme';

import { MyFeedback } from './components/MyFeedback';

const PANELS = [
  { value: 'form', label: 'New feedback' },
  { value: 'list', label: 'My feedback' },
] as const;

/** A tab for salespeople, and a pushed screen for managers. */
export function FeedbackScreen() {
  const Header = useCurrentUser().role === 'manager' ? ScreenHeader : TabHeader;
  const [panel, setPanel] = useState<'form' | 'list'>('form');
  const header = (
    <>
      <Header title="Feedback" />
      <View style={styles.panels}>
        <SegmentedControl
          role="tablist"
          label="Sections"
          options={PANELS}
          value={panel}
          onChange={setPanel}
        />
      </View>
    </>
  );

  return panel === 'form' ? (
    <FeedbackEditor header={header} onSubmitted={() => setPanel('list')} />
  ) : (
    <Screen>
      {header}
      <MyFeedback onAdd={() => setPanel('form')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panels: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
