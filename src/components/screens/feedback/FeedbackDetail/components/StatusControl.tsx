import { Field } from 'src/components/common';
import { STATUS_OPTIONS } from 'src/components/screens/feedback/feedbackOptions';
import { SegmentedControl } from 'src/components/screens/feedback/SegmentedControl';
import { useStatusChange } from 'src/components/screens/feedback/useStatusChange';
import type { Feedback } from 'src/networking/feedback';

export function StatusControl({ feedback }: { feedback: Feedback }) {
  const { status, changeStatus } = useStatusChange(feedback);
  return (
    <Field label="Status">
      <SegmentedControl
        role="radiogroup"
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={changeStatus}
      />
    </Field>
  );
}
