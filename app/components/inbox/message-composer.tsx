import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as generateId } from 'uuid';
import { refreshThreads } from '../../api/thread-queries';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import type { StackParams } from '../../types/navigation';
import { Callout } from '../common/callout';
import { RoundButton } from '../common/round-button';
import { AppTextInput } from '../forms/app-text-input';

export function MessageComposer({
  recipient,
}: {
  recipient: StackParams['Thread'];
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { api, messageDrafts, queryClient } = useAccount();

  const draftKey =
    'threadId' in recipient ? recipient.threadId : recipient.flagId;

  function saveDraft(text: string): void {
    messageDrafts.set(draftKey, { text, idempotencyKey: generateId() });
  }

  async function sendMessage({ text }: { text: string }): Promise<void> {
    const sentDraft = messageDrafts.get(draftKey);
    const options = { idempotencyKey: sentDraft?.idempotencyKey };
    if ('threadId' in recipient) {
      await api.callRoute(
        threadRoutes.sendMessage,
        { params: { id: recipient.threadId }, body: { text } },
        options,
      );
    } else {
      await api.callRoute(
        threadRoutes.openThread,
        { body: { flagId: recipient.flagId, text } },
        options,
      );
    }
    // Keeps whatever was typed while the request was in flight.
    const currentText = form.getValues('text').trimStart();
    const remainingText = currentText.startsWith(text)
      ? currentText.slice(text.length).trimStart()
      : currentText;
    saveDraft(remainingText);
    form.setValue('text', remainingText);
    refreshThreads(queryClient);
  }

  const form = useValidatedForm(
    threadRoutes.sendMessage.body,
    { text: messageDrafts.get(draftKey)?.text ?? '' },
    sendMessage,
  );
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const hasText = field.value.trim() !== '';
  const errorMessage = (fieldState.error ?? form.formState.errors.root)
    ?.message;

  function updateDraft(text: string): void {
    saveDraft(text);
    field.onChange(text);
  }

  return (
    <>
      {hasText && errorMessage !== undefined && (
        <Callout tone="error" message={errorMessage} />
      )}
      <View style={styles.row}>
        <AppTextInput
          ref={field.ref}
          multiline
          numberOfLines={hasText ? undefined : 1}
          aria-label={t('inbox.message')}
          placeholder={t('inbox.message')}
          value={field.value}
          onChangeText={updateDraft}
          style={[
            styles.input,
            { backgroundColor: colors.surface, borderColor: colors.hairline },
          ]}
        />
        <RoundButton
          icon="paper-plane"
          label={t('inbox.send')}
          color="onFill"
          fill="primaryFill"
          onPress={form.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 140,
    paddingVertical: 9,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
  },
});
