import {useTranslation} from 'react-i18next';
import {
  removeBuddy,
  setDefaultBuddy,
  type BuddyLink,
} from '../../models/api/buddies';
import {
  Chip,
  IconButton,
  ListRow,
  Row,
  attempt,
  confirm,
  showActions,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {DiverRow} from '../people/DiverRow';
import {useInvite} from './InviteSheet';
import {useBuddyChange} from './useBuddies';

export function BuddyRow({link}: {link: BuddyLink}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const change = useBuddyChange();
  const invite = useInvite();
  const {id, diver, inviteEmail, isDefault} = link;
  const name = diver?.displayName ?? inviteEmail ?? '';

  const remove = async () => {
    const agreed = await confirm({
      title: t('buddies.removeQuestion', {name}),
      message: t(
        diver ? 'buddies.removeEffect' : 'buddies.invite.removeEffect',
      ),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    return agreed && change(removeBuddy, {id});
  };
  const openMenu = () =>
    showActions(
      [
        !diver && {
          icon: 'send',
          label: t('buddies.invite.resend'),
          onPress: () => invite(name),
        },
        {
          icon: 'delete',
          label: t('common.remove'),
          danger: true,
          onPress: remove,
        },
      ],
      name,
    );
  const menu = (
    <IconButton
      icon="more"
      color="muted"
      label={t('buddies.actionsFor', {name})}
      onPress={openMenu}
    />
  );

  if (!diver) {
    return (
      <ListRow
        icon="mail"
        title={name}
        subtitle={t('buddies.invite.pending')}
        action={menu}
      />
    );
  }
  return (
    <DiverRow
      diver={diver}
      onPress={() => navigation.push('Diver', {id: diver.id})}
      action={
        <Row gap="xs">
          <Chip
            role="switch"
            aria-label={t('buddies.defaultFor', {name})}
            aria-checked={isDefault}
            label={t('buddies.default')}
            icon={isDefault ? 'check' : undefined}
            selected={isDefault}
            onPress={() =>
              attempt(() =>
                change(setDefaultBuddy, {id, isDefault: !isDefault}),
              )
            }
          />
          {menu}
        </Row>
      }
    />
  );
}
