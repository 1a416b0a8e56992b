import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshThreads } from '../../api/thread-queries';
import { useIdempotentCall } from '../../api/use-idempotent-call';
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
  const { messageDrafts, queryClient } = useAccount();
  const callRoute = useIdempotentCall();
  const draftKey =
    'threadId' in recipient ? recipient.threadId : recipient.flagId;

  async function sendMessage({ text }: { text: string }): Promise<void> {
    const sentDraft = form.getValues('text');
    if ('threadId' in recipient) {
      await callRoute(threadRoutes.sendMessage, {
        params: { id: recipient.threadId },
        body: { text },
      });
    } else {
      await callRoute(threadRoutes.openThread, {
        body: { flagId: recipient.flagId, text },
      });
    }
    // Keeps whatever was typed while the request was in flight.
    const remainingDraft = form.getValues('text').replace(sentDraft, '');
    messageDrafts.set(draftKey, remainingDraft);
    form.setValue('text', remainingDraft);
    refreshThreads(queryClient);
  }

  const form = useValidatedForm(
    threadRoutes.sendMessage.body,
    { text: messageDrafts.get(draftKey) ?? '' },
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
    messageDrafts.set(draftKey, text);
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
