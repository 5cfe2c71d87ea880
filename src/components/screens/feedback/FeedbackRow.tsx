import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, IconCircle, ListRow, Text } from 'src/components/common';
import { SyncBadge } from 'src/components/screens/shared/SyncStatus';
import { useAttachmentUpload, useFeedbackWrite } from 'src/hooks/feedback';
import type { Feedback } from 'src/networking/feedback';
import { spacing } from 'src/theme';
import { formatDay } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

import { FEEDBACK_KINDS, FEEDBACK_STATUSES } from './feedbackOptions';

interface FeedbackRowProps {
  feedback: Feedback;
  showsOwner?: boolean;
  control?: ReactNode;
}

export function FeedbackRow({
  feedback,
  showsOwner,
  control,
}: FeedbackRowProps) {
  const navigation = useNavigation();
  const write = useFeedbackWrite(feedback.id);
  const upload = useAttachmentUpload(feedback);
  const kind = FEEDBACK_KINDS[feedback.kind];
  const status = FEEDBACK_STATUSES[feedback.status];
  return (
    <ListRow
      leading={<IconCircle icon={kind.icon} tone={kind.tone} />}
      title={feedback.customerName}
      subtitle={joinParts(
        showsOwner && feedback.ownerName,
        feedback.productName,
      )}
      footer={
        <>
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            style={styles.description}
          >
            {feedback.description.replace(/\s+/g, ' ')}
          </Text>
          {write ? (
            <SyncBadge write={write} />
          ) : (
            <Badge label={status.label} tone={status.tone} />
          )}
          {upload && (
            <Badge
              label={`Uploading ${Math.round(upload.fraction * 100)}%`}
              tone="info"
            />
          )}
          {feedback.priority === 'high' && <Badge label="High" tone="danger" />}
          <Badge label={kind.label} tone="neutral" />
        </>
      }
      control={control}
      onPress={() =>
        navigation.navigate('FeedbackDetail', { feedbackId: feedback.id })
      }
    />
  );
}

export function getFeedbackSectionTitle(feedback: Feedback): string {
  return formatDay(feedback.createdAt);
}

const styles = StyleSheet.create({
  description: { width: '100%', marginBottom: spacing.xs },
});
