import {ReactionChips} from '../../reactions';
import type {ThreadView} from '../useThread';

export function DiveReactions({
  thread: {controls, query},
}: {
  thread: ThreadView;
}) {
  const target = {type: 'dive', id: controls.target.targetId} as const;
  return (
    query.data && (
      <ReactionChips canAdd target={target} summary={query.data.reactions} />
    )
  );
}
