import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../store/app-context';
import { openSheet } from '../../store/sheet-store';
import { AppText } from '../common/app-text';
import { Avatar } from '../common/avatar';
import { Chip } from '../common/chip';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';
import { AliasField } from './alias-field';
import { useAliasForm } from './use-alias-form';

function AliasSheet(): ReactElement {
  const { t } = useTranslation();
  const form = useAliasForm(useSheet().close);
  return (
    <FormSheet
      title={t('settings.changeAlias')}
      form={form}
      submitLabel={t('common.save')}
    >
      <AliasField form={form} />
    </FormSheet>
  );
}

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const user = useSession(state => state.session?.user);
  return (
    <View style={styles.header}>
      <Avatar alias={user?.alias ?? ''} large />
      <AppText variant="title" centered>
        {user?.alias}
      </AppText>
      <AppText color="secondaryText" centered>
        {user?.email}
      </AppText>
      <Chip
        icon="pen"
        label={t('settings.changeAlias')}
        onPress={() => openSheet(<AliasSheet />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4, paddingTop: 8 },
});
