import {useTranslation} from 'react-i18next';
import {Refusal} from '../../../models/api/refusal';
import {messageQueue} from '../../../services/chat/queue';
import type {QueuedAction} from '../../../services/chat/rows';
import {
  Button,
  Notice,
  attempt,
  confirm,
  describeError,
  useWorkspace,
} from '../../generic';

/** Why the server refused something. Its text stays until it is discarded. */
export function RefusedMessage({item}: {item: QueuedAction}) {
  const {id, payload, refusal} = item;
  const {t} = useTranslation();
  const queue = messageQueue(useWorkspace());
  const discardLabel = t('conversation.unsent.discard');

  async function discard() {
    const title = t('conversation.unsent.discardTitle');
    if (
      payload.action === 'delete' ||
      (await confirm({title, confirmLabel: discardLabel, danger: true}))
    ) {
      await queue.discard(id);
    }
  }

  return (
    <Notice
      tone="danger"
      title={t(`conversation.unsent.${payload.action}`)}
      message={refusal && describeError(Refusal.from(refusal))}>
      <Button
        kind="plain"
        label={discardLabel}
        onPress={() => attempt(discard)}
      />
      <Button
        kind="plain"
        label={t('conversation.unsent.retry')}
        onPress={() => attempt(() => queue.retry(id))}
      />
    </Notice>
  );
}
