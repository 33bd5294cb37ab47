import type {Diver} from '../../models/account';
import {Stack, Text} from '../generic';
import {DiverAvatar} from '../people/DiverRow';

interface Props {
  from: Diver;
  title: string;
  excerpt: string;
  time?: string;
  isNew?: boolean;
}

export const NoticeBody = ({
  from,
  title,
  excerpt,
  time,
  isNew = true,
}: Props) => (
  <>
    <DiverAvatar diver={from} />
    <Stack grow gap="xs">
      <Text variant={isNew ? 'label' : 'small'} numberOfLines={3}>
        {title}
      </Text>
      {!!excerpt && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
      {!!time && (
        <Text variant="caption" color="muted">
          {time}
        </Text>
      )}
    </Stack>
  </>
);
