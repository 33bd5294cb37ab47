import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {openDirect} from '../../models/api/chat';
import {setFollow, type PublicProfile} from '../../models/api/people';
import {
  Button,
  Notice,
  Pill,
  Row,
  Stack,
  Text,
  attempt,
  showError,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {DiverAvatar} from './DiverRow';
import {useBlocking} from './safety';

function ContactButtons({diver: {id}, isFollowed}: PublicProfile) {
  const {t} = useTranslation();
  const {api, queries} = useWorkspace();
  const follow = useMutation({
    mutationFn: () => api.call(setFollow, {id, on: !isFollowed}),
    // The feed changes too.
    onSuccess: () => queries.invalidateQueries(),
    onError: showError,
  });
  const navigation = useAppNavigation();
  const message = useMutation({
    mutationFn: () => api.call(openDirect, {diverId: id}),
    onSuccess: conversation => navigation.push('Chat', {id: conversation.id}),
    onError: showError,
  });
  return (
    <Row>
      <Button
        icon="chat"
        label={t('people.profile.message')}
        busy={message.isPending}
        onPress={() => message.mutate()}
        style={styles.half}
      />
      <Button
        kind="secondary"
        icon={isFollowed ? 'check' : 'add'}
        label={t(
          isFollowed ? 'people.profile.following' : 'people.profile.follow',
        )}
        busy={follow.isPending}
        onPress={() => follow.mutate()}
        style={styles.half}
      />
    </Row>
  );
}

export function DiverHeading({profile}: {profile: PublicProfile}) {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  const {unblock} = useBlocking();
  const {diver, followerCount, followingCount, isBlocked, isBuddy} = profile;
  const counts = [
    t('people.profile.followers', {count: followerCount}),
    t('people.profile.follows', {count: followingCount}),
  ];
  return (
    <Stack padded gap="lg">
      <Row gap="lg">
        <DiverAvatar diver={diver} size={72} />
        <Stack grow gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {diver.displayName}
          </Text>
          <Row wrap>
            <Text color="muted" numberOfLines={1}>{`@${diver.handle}`}</Text>
            {isBuddy && <Pill label={t('people.profile.buddy')} />}
          </Row>
          <Text variant="small" color="muted">
            {counts.join(' · ')}
          </Text>
        </Stack>
      </Row>
      {isBlocked && (
        <Notice icon="block" message={t('people.block.notice')}>
          <Button
            kind="plain"
            label={t('people.block.lift')}
            onPress={() => attempt(() => unblock(diver))}
          />
        </Notice>
      )}
      {!isBlocked && diver.id !== diverId && <ContactButtons {...profile} />}
    </Stack>
  );
}

const styles = StyleSheet.create({half: {flex: 1}});
