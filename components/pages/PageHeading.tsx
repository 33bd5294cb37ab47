import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {openPageConversation} from '../../models/api/chat';
import {setPageFollow, type Page} from '../../models/api/pages';
import {
  Avatar,
  Button,
  Row,
  Stack,
  Text,
  attempt,
  useFormat,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {DiverPicker} from '../people/DiverPicker';
import {usePageChange} from './usePage';

function PageButtons({page: {id, role, following}}: {page: Page}) {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const navigation = useAppNavigation();
  const change = usePageChange();
  const [picking, setPicking] = useState(false);

  const message = (diverId?: string) =>
    attempt(async () => {
      const conversation = await api.call(openPageConversation, {
        pageId: id,
        diverId,
      });
      navigation.push('Chat', {id: conversation.id});
    });

  return (
    <Row wrap>
      <Button
        style={styles.button}
        kind={following ? 'secondary' : 'primary'}
        icon={following ? 'check' : 'add'}
        label={t(following ? 'pages.following' : 'pages.follow')}
        onPress={() =>
          attempt(() => change(setPageFollow, {id, on: !following}))
        }
      />
      <Button
        style={styles.button}
        kind="secondary"
        icon="chat"
        label={t(role ? 'pages.messageDiver' : 'pages.message')}
        onPress={() => (role ? setPicking(true) : message())}
      />
      {role && (
        <Button
          style={styles.button}
          icon="edit"
          label={t('pages.post')}
          onPress={() => navigation.navigate('Compose', {pageId: id})}
        />
      )}
      {picking && (
        <DiverPicker
          title={t('pages.messageDiver')}
          onPick={diver => message(diver.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export function PageHeading({page}: {page: Page}) {
  const {t} = useTranslation();
  const count = page.followerCount;
  const followers = t('pages.followers', {
    count,
    shown: useFormat().number(count),
  });
  return (
    <Stack padded gap="lg">
      <Row gap="lg">
        <Avatar name={page.name} size={64} />
        <Stack grow gap="xs">
          <Text variant="heading">{page.name}</Text>
          <Text color="muted">{`${t(`pages.kinds.${page.kind}`)} · ${followers}`}</Text>
        </Stack>
      </Row>
      {!!page.description && <Text selectable>{page.description}</Text>}
      <PageButtons page={page} />
    </Stack>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
