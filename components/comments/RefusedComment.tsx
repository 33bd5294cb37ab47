import {useTranslation} from 'react-i18next';
import {Refusal} from '../../models/api/refusal';
import type {QueuedAction} from '../../models/comments/rows';
import {commentQueue} from '../../services/comments/queue';
import {
  Button,
  Card,
  Notice,
  Text,
  attempt,
  confirm,
  describeError,
  useWorkspace,
} from '../generic';
import {copyAction} from './copyAction';

/** Why the server refused something, and the ways on. The text stays until it is discarded. */
export function RefusedComment({
  item: {id, payload, refusal},
}: {
  item: QueuedAction;
}) {
  const {t} = useTranslation();
  const queue = commentQueue(useWorkspace());
  const copy = 'text' in payload && copyAction(payload.text);
  const discardLabel = t('comments.unsent.discard');

  async function discard() {
    if (
      !copy ||
      (await confirm({
        title: t('comments.unsent.discardTitle'),
        confirmLabel: discardLabel,
        danger: true,
      }))
    ) {
      await queue.discard(id);
    }
  }

  return (
    <Notice
      tone="danger"
      title={t(`comments.unsent.${payload.action}`)}
      message={refusal && describeError(Refusal.from(refusal))}>
      {copy && (
        <Button
          kind="plain"
          label={copy.label}
          onPress={() => attempt(copy.onPress)}
        />
      )}
      <Button
        kind="plain"
        label={discardLabel}
        onPress={() => attempt(discard)}
      />
      <Button
        kind="plain"
        label={t('common.retry')}
        onPress={() => attempt(() => queue.retry(id))}
      />
    </Notice>
  );
}

/** Refused comments apart from their thread, which may be gone. */
export const RefusedComments = ({items}: {items: QueuedAction[]}) =>
  items
    .filter(item => item.refusal)
    .map(item => (
      <Card key={item.id}>
        {'text' in item.payload && <Text selectable>{item.payload.text}</Text>}
        <RefusedComment item={item} />
      </Card>
    ));
