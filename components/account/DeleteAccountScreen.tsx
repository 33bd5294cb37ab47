import {useTranslation} from 'react-i18next';
import {deleteAccount} from '../../models/api/accounts';
import {session} from '../../services/app';
import {Button, OfflineBanner, Screen, Stack, Text, confirm} from '../generic';
import {Form, PasswordField, SubmitButton} from '../generic/form';
import {useAppNavigation} from '../navigation';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  const submit = async ({password}: {password: string}) => {
    const agreed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      danger: true,
    });
    if (agreed) {
      await session.deleteAccount(password);
    }
  };

  return (
    <Screen scroll title={t('account.deletion.title')}>
      <OfflineBanner />
      <Stack padded gap="lg">
        <Text>{t('account.deletion.explanation')}</Text>
        <Button
          icon="download"
          label={t('account.deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
        <Form
          schema={deleteAccount.input}
          initialValues={{password: ''}}
          onSubmit={submit}>
          <PasswordField
            name="password"
            label={t('account.password')}
            autoComplete="current-password"
          />
          <SubmitButton kind="danger" label={t('account.deletion.submit')} />
        </Form>
      </Stack>
    </Screen>
  );
}
