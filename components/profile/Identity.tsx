import {useTranslation} from 'react-i18next';
import {IconButton, Row, Stack, Text, useAccount} from '../generic';
import {OwnAvatar} from '../media/OwnAvatar';
import {useAppNavigation} from '../navigation';

export function Identity() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {displayName, handle} = useAccount().profile;
  return (
    <Row padded gap="lg">
      <OwnAvatar size={72} />
      <Stack grow gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <Text color="muted" numberOfLines={1}>{`@${handle}`}</Text>
      </Stack>
      <IconButton
        icon="edit"
        label={t('account.identity.editTitle')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}
