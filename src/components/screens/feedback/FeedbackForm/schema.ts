import Joi from 'joi';

import type { Feedback } from 'src/networking/feedback';
import type { LocalFile } from 'src/platform';
import {
  createFormSchema,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

export const MAX_DESCRIPTION_LENGTH = 4_000;

export interface FeedbackValues
  extends Pick<
    Feedback,
    | 'kind'
    | 'customerName'
    | 'productId'
    | 'productName'
    | 'priority'
    | 'description'
  > {
  localAttachment: LocalFile | null;
}

export const FEEDBACK_LABELS = {
  kind: 'Kind',
  customerName: 'Customer',
  productId: 'Product',
  priority: 'Priority',
  description: 'Description',
  localAttachment: 'Attachment',
};

export const feedbackSchema = createFormSchema<FeedbackValues>({
  kind: Joi.string().required(),
  customerName: createRequiredText(
    FEEDBACK_LABELS.customerName,
    MAX_NAME_LENGTH,
  ),
  productId: Joi.string().required().label(FEEDBACK_LABELS.productId),
  productName: Joi.string().allow(''),
  priority: Joi.string().required(),
  description: createRequiredText(
    FEEDBACK_LABELS.description,
    MAX_DESCRIPTION_LENGTH,
  ),
  localAttachment: Joi.object().allow(null),
});
