import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {UNIT_SYSTEMS} from '../../models/units';
import {session} from '../../services/app';
import {
  APPEARANCES,
  preferences,
  savePreferences,
} from '../../services/preferences';
import {
  ListRow,
  Screen,
  SectionHeading,
  Segmented,
  Stack,
  attempt,
  confirm,
  useAccount,
  useFormat,
  useWorkspace,
} from '../generic';
import {Field} from '../generic/form';
import {useAppNavigation} from '../navigation';

const save = (change: Parameters<typeof savePreferences>[1]) =>
  attempt(() => savePreferences(session.deviceStorage, change));

function DisplaySettings() {
  const {t} = useTranslation();
  const {system, units} = useFormat();
  const {appearance = 'system'} = useStore(preferences);
  const symbols = [
    units.depth,
    units.temperature,
    units.pressure,
    units.weight,
  ].map(unit => unit.symbol);
  return (
    <Stack padded gap="lg">
      <Field label={t('account.settings.units')} hint={symbols.join(', ')}>
        <Segmented
          label={t('account.settings.units')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`account.settings.${value}`),
          }))}
          value={system}
          onChange={value => save({units: value})}
        />
      </Field>
      <Field label={t('account.settings.appearance')}>
        <Segmented
          label={t('account.settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`account.settings.${value}`),
          }))}
          value={appearance}
          onChange={value => save({appearance: value})}
        />
      </Field>
    </Stack>
  );
}

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {email} = useAccount();

  const signOut = async () => {
    // A logbook that cannot be read is kept, and must not prevent signing out.
    const count = await workspace.countUnsent().catch(() => 0);
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('account.signOut.title', {count}),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.confirm'),
        danger: true,
      }));
    if (agreed) {
      await session.signOut();
    }
  };

  return (
    <Screen scroll title={t('account.settings.title')}>
      <DisplaySettings />
      <SectionHeading inset title={t('account.settings.account')} />
      <ListRow
        icon="mail"
        title={email}
        subtitle={t('account.server.current', {address: workspace.api.address})}
      />
      <ListRow
        icon="person"
        title={t('account.identity.editTitle')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon="block"
        title={t('people.block.listTitle')}
        onPress={() => navigation.navigate('Blocked')}
      />
      <ListRow
        icon="signOut"
        chevron={false}
        title={t('account.signOut.action')}
        onPress={() => attempt(signOut)}
      />
      <ListRow
        icon="delete"
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
