import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrewDraft } from '../../../domain/brewDraft';
import { type BrewFormMode, useBrewForm } from '../../../hooks/useBrewForm';
import { useCustomTags } from '../../../hooks/useCustomTags';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveDraft } from '../../../hooks/useSaveDraft';
import type { CurrentBrew } from '../../../store/timer/timerSelectors';
import { SPACING } from '../../../theme';
import { SubmitCountContext } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { FormBody } from '../../ui/FormBody';
import { InlineMessage } from '../../ui/InlineMessage';
import { BeanField } from './BeanField';
import { BrewSummaryCard } from './BrewSummaryCard';
import { DetailFields } from './DetailFields';
import { DetailsHeading } from './DetailsHeading';
import { DrainingPrompt } from './DrainingPrompt';
import { FreeTextField } from './FreeTextField';
import { LeaveSheet } from './LeaveSheet';
import { RatingInput } from './RatingInput';
import { TagPicker } from './TagPicker';
import { AnchorsContext, useErrorScroll } from './useErrorScroll';

interface BrewFormProps {
  mode: BrewFormMode;
  initialDraft: BrewDraft;
  timedBrew: CurrentBrew | null;
}

export function BrewForm({ mode, initialDraft, timedBrew }: BrewFormProps) {
  const { t } = useTranslation();
  const form = useBrewForm(initialDraft, mode);
  const { isDirty, submitCount } = form.formState;
  const customTags = useCustomTags(form);
  const { scrollRef, contentRef, anchors } = useErrorScroll(form.formState);
  const leaveGuard = useLeaveGuard(mode === 'timer' || isDirty);
  const { saveStatus, saveDraft } = useSaveDraft(({ date }) =>
    leaveGuard.leaveToTab({ screen: 'Journal', params: { date } }),
  );
  const isSaving = saveStatus === 'saving';

  function submitForm(): void {
    customTags.addTypedTag();
    const draft = form.getValues();
    void form.handleSubmit(validDraft => saveDraft(draft, validDraft))();
  }

  const footer = (
    <>
      {saveStatus === 'failed' && <InlineMessage>{t('logBrew.saveError')}</InlineMessage>}
      <Button label={t('logBrew.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormBody scrollRef={scrollRef} footer={footer}>
        <AnchorsContext value={anchors}>
          <SubmitCountContext value={submitCount}>
            <View ref={contentRef} collapsable={false} style={styles.content}>
              <BrewSummaryCard initialDraft={initialDraft} />
              {timedBrew !== null && <DrainingPrompt timedBrew={timedBrew} />}
              <RatingInput />
              <TagPicker {...customTags} />
              <FreeTextField
                name="notes"
                label={t('logBrew.notes.label')}
                placeholder={t('logBrew.notes.placeholder')}
                multiline
                scrollEnabled={false}
              />
              <DetailsHeading />
              <BeanField />
              <DetailFields initialDraft={initialDraft} />
            </View>
          </SubmitCountContext>
        </AnchorsContext>
      </FormBody>
      {leaveGuard.isLeavePending && !isSaving && (
        <LeaveSheet mode={mode} isDirty={isDirty} leaveGuard={leaveGuard} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
