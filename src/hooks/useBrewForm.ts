import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useMemo } from 'react';
import { type SetValueConfig, useForm, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BrewDraft } from '../domain/brewDraft';
import { createDraftSchema, type ValidDraft } from '../domain/brewDraftSchema';
import { createDraftMessages } from '../i18n/draftMessages';
import type { LogBrewParams } from '../navigation/routes';
import { selectLastBeanName } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

export type BrewFormMode = LogBrewParams['mode'];
export type BrewFormMethods = UseFormReturn<BrewDraft, unknown, ValidDraft>;

/** The `setValue` options of a change that the user made. */
export const USER_EDIT: SetValueConfig = { shouldDirty: true, shouldValidate: true };

export function useBrewForm(initialDraft: BrewDraft, mode: BrewFormMode): BrewFormMethods {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const lastBeanName = useAppSelector(selectLastBeanName);
  const resolver = useMemo(() => {
    const messages = createDraftMessages(t, formatters);
    return valibotResolver(createDraftSchema({ initialDraft, today, units: formatters, messages }));
  }, [formatters, initialDraft, t, today]);
  const form = useForm<BrewDraft, unknown, ValidDraft>({
    defaultValues: initialDraft,
    resolver,
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const { getFieldState, getValues, resetField } = form;

  // The journal may finish loading after the form has opened.
  useEffect(() => {
    if (mode !== 'edit' && getValues('beanName') === '' && !getFieldState('beanName').isDirty) {
      resetField('beanName', { defaultValue: lastBeanName });
    }
  }, [getFieldState, getValues, lastBeanName, mode, resetField]);

  return form;
}

export function useBrewFormContext(): BrewFormMethods {
  return useFormContext<BrewDraft, unknown, ValidDraft>();
}
