import { useNavigation } from '@react-navigation/native';

import { Banner, showErrorToast, showToast } from 'src/components/common';
import { useNotifyStakeholders } from 'src/hooks/feedback';
import type { Feedback } from 'src/networking/feedback';
import { formatCount } from 'src/utils/text';

import { isUnreported } from './noticeStatus';

/** Tells a manager that feedback has missed stakeholders, and resolves it. */
export function NoticeWarning({ feedback }: { feedback: Feedback }) {
  const navigation = useNavigation();
  const { mutateAsync: notifyStakeholders, isPending } =
    useNotifyStakeholders();
  const { id, productId, productName, unnotifiedCount } = feedback;
  const stakeholders = formatCount(unnotifiedCount, 'stakeholder');

  async function sendNotices() {
    if (isPending) {
      return;
    }
    try {
      await notifyStakeholders(id);
      showToast(`Sending to ${stakeholders}`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (unnotifiedCount > 0) {
    return (
      <Banner
        icon="email-alert-outline"
        message={`Not sent to ${stakeholders} of this product.`}
        action={{
          label: isPending ? 'Sending…' : 'Send now',
          onPress: sendNotices,
        }}
      />
    );
  }
  return isUnreported(feedback) ? (
    <Banner
      icon="account-alert-outline"
      message="This product has no stakeholders, so nobody was notified."
      action={{
        label: 'Add one',
        onPress: () =>
          navigation.navigate('StakeholderForm', {
            product: { id: productId, name: productName },
          }),
      }}
    />
  ) : null;
}
