import {
  createEmailText,
  createFormSchema,
  createOptionalText,
} from 'src/utils/validation';

export const MAX_MESSAGE_LENGTH = 1000;

export interface ShareValues {
  recipientEmail: string;
  message: string;
}

export const SHARE_LABELS = {
  recipientEmail: 'Customer e-mail',
  message: 'Message',
};

export const shareSchema = createFormSchema<ShareValues>({
  recipientEmail: createEmailText(SHARE_LABELS.recipientEmail),
  message: createOptionalText(SHARE_LABELS.message, MAX_MESSAGE_LENGTH),
});
