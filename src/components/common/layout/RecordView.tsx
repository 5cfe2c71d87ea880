import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/common/feedback/EmptyState';
import { LoadError } from 'src/components/common/feedback/LoadError';
import { SkeletonRows } from 'src/components/common/feedback/Skeleton';
import type { RecordState } from 'src/utils/recordState';

import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

const SKELETON_ROW_COUNT = 4;

interface RecordViewProps<Item> {
  state: RecordState<Item>;
  title: string;
  missingTitle: string;
  /** Renders the whole screen, with its header, once the record has loaded. */
  children(record: Item): ReactNode;
}

/** The loading, missing and error screens of a pushed record. */
export function RecordView<Item>({
  state: { record, isMissing, errorMessage, retry },
  title,
  missingTitle,
  children,
}: RecordViewProps<Item>) {
  const navigation = useNavigation();
  if (record !== undefined) {
    return children(record);
  }

  function renderPlaceholder() {
    if (isMissing) {
      return (
        <EmptyState
          icon="file-hidden"
          tone="neutral"
          title={missingTitle}
          message="It may have been deleted."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
    }
    if (errorMessage) {
      return <LoadError message={errorMessage} onRetry={retry} />;
    }
    return <SkeletonRows rowCount={SKELETON_ROW_COUNT} />;
  }

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {renderPlaceholder()}
    </ScrollScreen>
  );
}
