import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { createFormDraft } from 'src/offline/formDrafts';
import { usePlatform } from 'src/platform';

import { useCurrentUser } from './services';

interface DraftedFormOptions<Values> {
  /** Identifies the form and its record, such as `product.new`. */
  formKey: string;
  schema: Joi.ObjectSchema<Values>;
  /**
   * Must be JSON: dates are ISO strings, and absent values are `null`. When it
   * changes, the fields that the user has not edited follow.
   */
  initialValues: Values;
}

export interface DraftedForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** True while the form shows values restored from an earlier visit. */
  hasRestoredDraft: boolean;
  /** Call after a successful save. */
  removeDraft(): void;
  /** Returns to `initialValues`. */
  discardDraft(): void;
}

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A form whose values survive leaving the screen and restarting the app. */
export function useDraftedForm<Values extends FieldValues>({
  formKey,
  schema,
  initialValues,
}: DraftedFormOptions<Values>): DraftedForm<Values> {
  const { storage } = usePlatform();
  const userId = useCurrentUser().id;
  const [draft] = useState(() =>
    createFormDraft<Values>(storage, userId, formKey),
  );
  const [restoredValues, setRestoredValues] = useState(draft.readValues);
  const baseline = useRef(initialValues);
  const form = useForm<Values>({
    defaultValues: (restoredValues ?? initialValues) as DefaultValues<Values>,
    resolver: joiResolver(schema),
  });

  useEffect(() => {
    const subscription = form.watch(() => {
      const values = form.getValues();
      if (isEqualJson(values, baseline.current)) {
        draft.removeValues();
      } else {
        draft.writeValues(values);
      }
    });
    return subscription.unsubscribe;
  }, [form, draft]);

  // A form opens on the cached record, so a save could revert a newer change.
  useEffect(() => {
    const previousValues = baseline.current;
    baseline.current = initialValues;
    for (const name of Object.keys(initialValues) as Path<Values>[]) {
      if (
        !isEqualJson(initialValues[name], previousValues[name]) &&
        isEqualJson(form.getValues(name), previousValues[name])
      ) {
        form.setValue(name, initialValues[name]);
      }
    }
  }, [form, initialValues]);

  return {
    form,
    hasRestoredDraft: restoredValues !== null,
    removeDraft: draft.removeValues,
    discardDraft() {
      form.reset(initialValues);
      draft.removeValues();
      setRestoredValues(null);
    },
  };
}
