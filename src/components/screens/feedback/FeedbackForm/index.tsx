import { RecordView, ScreenHeader } from 'src/components/common';
import { useFeedback } from 'src/hooks/feedback';
import type { ScreenProps } from 'src/routes/types';

import { FeedbackEditor } from './components/FeedbackEditor';

const TITLE = 'Edit feedback';

/** Corrects feedback that the server refused. Synced feedback is read-only. */
export function FeedbackFormScreen({
  route,
  navigation,
}: ScreenProps<'FeedbackForm'>) {
  const state = useFeedback(route.params.feedbackId);
  return (
    <RecordView state={state} title={TITLE} missingTitle="Feedback not found">
      {feedback => (
        <FeedbackEditor
          header={<ScreenHeader variant="close" title={TITLE} />}
          refusedFeedback={feedback}
          onSubmitted={navigation.goBack}
        />
      )}
    </RecordView>
  );
}
