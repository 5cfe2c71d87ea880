import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  ProgressBar,
  RowGroup,
  SectionHeader,
} from 'src/components/common';
import { AttachmentRow } from 'src/components/screens/feedback/AttachmentRow';
import { useAttachmentUpload } from 'src/hooks/feedback';
import type { Feedback } from 'src/networking/feedback';

export function AttachmentSection({ feedback }: { feedback: Feedback }) {
  const upload = useAttachmentUpload(feedback);
  const file = feedback.localAttachment ?? feedback.attachment;
  if (!file) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Attachment" />
      <RowGroup>
        <AttachmentRow
          file={file}
          footer={
            upload && (
              <View style={styles.progress}>
                <ProgressBar label="Uploading" fraction={upload.fraction} />
              </View>
            )
          }
          control={
            upload && (
              <IconButton
                icon="close"
                label="Cancel upload"
                onPress={upload.cancelUpload}
              />
            )
          }
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
