import { useState } from 'react';

import {
  Field,
  IconButton,
  IconCircle,
  ListRow,
  RowGroup,
} from 'src/components/common';
import { AttachmentRow } from 'src/components/screens/feedback/AttachmentRow';
import { FEEDBACK_LABELS } from 'src/components/screens/feedback/FeedbackForm/schema';
import type { AttachmentFieldState } from 'src/components/screens/feedback/FeedbackForm/useAttachmentField';
import { FileSourceSheet } from 'src/components/screens/shared/FileSourceSheet';

export function AttachmentField({
  file,
  isImporting,
  attachFile,
  detachFile,
}: AttachmentFieldState) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Field label={FEEDBACK_LABELS.localAttachment}>
      <RowGroup>
        {file ? (
          <AttachmentRow
            file={file}
            control={
              <IconButton
                icon="close"
                label="Remove attachment"
                onPress={detachFile}
              />
            }
          />
        ) : (
          <ListRow
            leading={<IconCircle icon="paperclip" />}
            title={isImporting ? 'Attaching…' : 'Attach a file'}
            titleColor="brand"
            subtitle="Optional photo, video or document"
            onPress={isImporting ? undefined : () => setIsChoosing(true)}
          />
        )}
      </RowGroup>
      <FileSourceSheet
        title="Attach a file"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onPick={attachFile}
      />
    </Field>
  );
}
