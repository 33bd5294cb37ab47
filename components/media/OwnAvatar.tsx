import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {PickedMedia} from '../../models/media';
import {session} from '../../services/app';
import {changeAvatar} from '../../services/media/avatar';
import {themedStyles, useTheme} from '../../stylesheets';
import {
  Avatar,
  Icon,
  Tappable,
  attempt,
  showActions,
  useAccount,
  useWorkspace,
} from '../generic';
import {chooseMedia} from './picking';

/** The signed-in diver's avatar, which a tap changes. */
export function OwnAvatar({size}: {size: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const workspace = useWorkspace();
  const {displayName, avatarMediaId} = useAccount().profile;
  const [busy, setBusy] = useState(false);

  async function change(photo?: PickedMedia) {
    setBusy(true);
    try {
      await changeAvatar(workspace, photo);
      await session.refreshAccount();
    } finally {
      setBusy(false);
    }
  }
  async function choose() {
    const [photo] = await chooseMedia({limit: 1});
    return photo && change(photo);
  }
  const offer = () =>
    showActions([
      {icon: 'photo', label: t('media.avatar.choose'), onPress: choose},
      {
        icon: 'delete',
        label: t('media.avatar.remove'),
        danger: true,
        onPress: () => change(),
      },
    ]);

  return (
    <Tappable
      aria-label={t('media.avatar.change')}
      disabled={busy}
      onPress={avatarMediaId ? offer : () => attempt(choose)}>
      <Avatar name={displayName} mediaId={avatarMediaId} size={size} />
      <View style={styles.badge}>
        {busy ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon name="camera" size={16} color="onBrand" />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: space.xs,
    borderRadius: 14,
    backgroundColor: colors.brand,
  },
}));
