import Joi from 'joi';

import type { User } from 'src/networking/users';
import { ROLE_LABELS } from 'src/utils/roles';
import {
  createEmailText,
  createFormSchema,
  createOptionalText,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

const MAX_REGION_LENGTH = 80;

export interface MemberValues extends Pick<User, 'name' | 'email' | 'role'> {
  region: string;
}

export const MEMBER_LABELS = {
  name: 'Name',
  email: 'E-mail',
  role: 'Role',
  region: 'Region',
};

export const memberSchema = createFormSchema<MemberValues>({
  name: createRequiredText(MEMBER_LABELS.name, MAX_NAME_LENGTH),
  email: createEmailText(MEMBER_LABELS.email),
  role: Joi.valid(...Object.keys(ROLE_LABELS)).required(),
  region: createOptionalText(MEMBER_LABELS.region, MAX_REGION_LENGTH),
});
