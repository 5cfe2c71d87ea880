import {
  createEmailText,
  createFormSchema,
  createOptionalText,
} from 'src/utils/validation';

export const MAX_MESSAGE_LENGTH = 4_000;

export interface DeliveryValues {
  customerEmail: string;
  message: string;
}

export const DELIVERY_LABELS = {
  customerEmail: 'Send to',
  message: 'Message (optional)',
} satisfies Record<keyof DeliveryValues, string>;

export const deliverySchema = createFormSchema<DeliveryValues>({
  customerEmail: createEmailText('E-mail address'),
  message: createOptionalText('Message', MAX_MESSAGE_LENGTH),
});
