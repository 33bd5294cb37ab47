import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {commentQueue} from '../../services/comments/queue';
import {Button, EmptyState, Notice, Screen, useWorkspace} from '../generic';
import {useAppNavigation} from '../navigation';
import {RefusedComments} from './RefusedComment';

const useRefused = () =>
  useStore(commentQueue(useWorkspace()).state, state => state.items).filter(
    item => item.refusal,
  );

/** A comment can be refused long after its screen was left, and its dive may be gone. */
export function UnsentCommentsNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useRefused().length;
  return (
    count > 0 && (
      <Notice
        banner
        tone="warning"
        message={t('comments.unsent.notice', {count})}>
        <Button
          kind="plain"
          label={t('comments.unsent.review')}
          onPress={() => navigation.push('UnsentComments')}
        />
      </Notice>
    )
  );
}

export function UnsentCommentsScreen() {
  const {t} = useTranslation();
  const items = useRefused();
  return (
    <Screen scroll padded title={t('comments.unsent.title')}>
      {items.length > 0 ? (
        <RefusedComments items={items} />
      ) : (
        <EmptyState icon="check" title={t('comments.unsent.empty')} />
      )}
    </Screen>
  );
}
