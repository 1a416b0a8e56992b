import { profileSchema } from '@kitwarden/contract/users';
import {
  useValidatedForm,
  type ValidatedForm,
} from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { useSession } from '../../store/app-context';

const aliasFormSchema = profileSchema.pick({ alias: true });

export type AliasForm = ValidatedForm<{ alias: string }, { alias: string }>;

export function useAliasForm(onSaved?: () => void): AliasForm {
  const { updateProfile } = useAccount();
  const alias = useSession(state => state.session?.user.alias) ?? '';
  return useValidatedForm(aliasFormSchema, { alias }, async changes => {
    await updateProfile(changes);
    onSaved?.();
  });
}
