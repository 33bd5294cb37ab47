import type {ComponentProps} from 'react';
import type {Diver} from '../../models/account';
import {Avatar, ListRow} from '../generic';

type Props = {diver: Diver} & Partial<ComponentProps<typeof ListRow>>;

export const DiverAvatar = ({diver, size}: {diver: Diver; size?: number}) => (
  <Avatar name={diver.displayName} mediaId={diver.avatarMediaId} size={size} />
);

export const DiverRow = ({diver, ...row}: Props) => (
  <ListRow
    title={diver.displayName}
    subtitle={`@${diver.handle}`}
    leading={<DiverAvatar diver={diver} />}
    {...row}
  />
);
