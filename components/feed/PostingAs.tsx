import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getPage} from '../../models/api/pages';
import {endpointQuery} from '../../services/queries';
import {Avatar, Row, Stack, Text, useAccount, useWorkspace} from '../generic';

/** In whose name a post will stand, and who will be able to read it. */
export function PostingAs({pageId}: {pageId?: string}) {
  const {t} = useTranslation();
  const {displayName, avatarMediaId} = useAccount().profile;
  const page = useQuery({
    ...endpointQuery(useWorkspace().api, getPage, {id: pageId ?? ''}),
    enabled: !!pageId,
  }).data;
  const name = pageId
    ? (page?.name ?? t('feed.compose.yourPage'))
    : displayName;
  return (
    <Row gap="md">
      <Avatar name={name} mediaId={pageId ? null : avatarMediaId} />
      <Stack grow gap="xs">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {t('feed.compose.audience')}
        </Text>
      </Stack>
    </Row>
  );
}
