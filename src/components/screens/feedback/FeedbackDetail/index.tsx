import { useNavigation } from '@react-navigation/native';

import {
  Card,
  DetailRow,
  HeroCard,
  HeroChip,
  HeroChipRow,
  RecordView,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  Text,
} from 'src/components/common';
import { CustomerLink } from 'src/components/screens/customers/CustomerLink';
import {
  FEEDBACK_KINDS,
  FEEDBACK_PRIORITIES,
  FEEDBACK_STATUSES,
} from 'src/components/screens/feedback/feedbackOptions';
import { describeNotices } from 'src/components/screens/feedback/noticeStatus';
import { NoticeWarning } from 'src/components/screens/feedback/NoticeWarning';
import { SyncBanner } from 'src/components/screens/shared/SyncStatus';
import {
  useFeedback,
  useFeedbackActions,
  useFeedbackWrite,
} from 'src/hooks/feedback';
import { useCurrentUser } from 'src/hooks/services';
import type { Feedback } from 'src/networking/feedback';
import type { ScreenProps } from 'src/routes/types';
import { formatDayTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

import { AttachmentSection } from './components/AttachmentSection';
import { StatusControl } from './components/StatusControl';

const TITLE = 'Feedback';

function FeedbackDetail({ feedback }: { feedback: Feedback }) {
  const navigation = useNavigation();
  const write = useFeedbackWrite(feedback.id);
  const canReview = useCurrentUser().role === 'manager' && !write;
  const { discardFeedback } = useFeedbackActions();
  const status = FEEDBACK_STATUSES[feedback.status];
  const priority = FEEDBACK_PRIORITIES[feedback.priority];

  return (
    <ScrollScreen
      header={<ScreenHeader title={TITLE} />}
      footer={canReview && <StatusControl feedback={feedback} />}
    >
      <SyncBanner
        write={write}
        recordName={feedback.customerName}
        onEdit={() =>
          navigation.navigate('FeedbackForm', { feedbackId: feedback.id })
        }
        onDiscard={() => {
          navigation.goBack();
          discardFeedback(feedback.id);
        }}
      />
      {canReview && <NoticeWarning feedback={feedback} />}
      <HeroCard overline={FEEDBACK_KINDS[feedback.kind].label}>
        <CustomerLink variant="title" name={feedback.customerName} />
        <HeroChipRow>
          {!write && <HeroChip icon={status.icon} label={status.label} />}
          <HeroChip icon={priority.icon} label={`${priority.label} priority`} />
        </HeroChipRow>
      </HeroCard>
      <SectionHeader title="Description" />
      <Card>
        <Text selectable>{feedback.description}</Text>
      </Card>
      <AttachmentSection feedback={feedback} />
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow
          icon="package-variant-closed"
          label="Product"
          value={feedback.productName}
        />
        <DetailRow
          icon="email-outline"
          label="Stakeholders"
          value={describeNotices(feedback)}
        />
        <DetailRow
          icon="account-outline"
          label="Submitted by"
          value={joinParts(
            feedback.ownerName,
            formatDayTime(feedback.createdAt),
          )}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

export function FeedbackDetailScreen({ route }: ScreenProps<'FeedbackDetail'>) {
  const state = useFeedback(route.params.feedbackId);
  return (
    <RecordView state={state} title={TITLE} missingTitle="Feedback not found">
      {feedback => <FeedbackDetail feedback={feedback} />}
    </RecordView>
  );
}
