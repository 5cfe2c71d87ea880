import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, OptionSheet } from 'src/components/common';
import { STATUS_OPTIONS } from 'src/components/screens/feedback/feedbackOptions';
import { FeedbackRow } from 'src/components/screens/feedback/FeedbackRow';
import { isUnreported } from 'src/components/screens/feedback/noticeStatus';
import { NoticeWarning } from 'src/components/screens/feedback/NoticeWarning';
import { useStatusChange } from 'src/components/screens/feedback/useStatusChange';
import { useFeedbackWrite } from 'src/hooks/feedback';
import type { Feedback } from 'src/networking/feedback';
import { spacing } from 'src/theme';

export function ReviewRow({ feedback }: { feedback: Feedback }) {
  const isSynced = !useFeedbackWrite(feedback.id);
  const { status, changeStatus } = useStatusChange(feedback);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <FeedbackRow
        feedback={{ ...feedback, status }}
        showsOwner
        control={
          isSynced && (
            <IconButton
              icon="dots-vertical"
              label={`Change status: ${feedback.customerName}`}
              onPress={() => setIsChoosing(true)}
            />
          )
        }
      />
      {isSynced && status !== 'closed' && isUnreported(feedback) && (
        <View style={styles.warning}>
          <NoticeWarning feedback={feedback} />
        </View>
      )}
      <OptionSheet
        title="Change status"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={STATUS_OPTIONS}
        value={status}
        onChange={changeStatus}
      />
    </>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
