import { IconButton, showErrorToast, showToast } from 'src/components/common';
import { useExport } from 'src/hooks/exports';
import { useCurrentUser } from 'src/hooks/services';
import type { ExportRequest } from 'src/networking/exports';
import { formatCount } from 'src/utils/text';

type ExportButtonProps = ExportRequest & { disabled: boolean };

/** E-mails the manager every record that passes `filters`, as a CSV file. */
export function ExportButton({ disabled, ...request }: ExportButtonProps) {
  const { email } = useCurrentUser();
  const { mutateAsync: exportRecords, isPending } = useExport();

  async function handlePress() {
    try {
      const rowCount = await exportRecords(request);
      showToast(`Sending ${formatCount(rowCount, 'row')} to ${email}`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <IconButton
      icon="tray-arrow-down"
      label="Export"
      isLoading={isPending}
      disabled={disabled}
      onPress={handlePress}
    />
  );
}
