import i18next from 'i18next';
import {copyText} from '../../platform/clipboard';
import {showToast} from '../generic';

export const copyAction = (text: string) => ({
  label: i18next.t('comments.copy'),
  icon: 'copy' as const,
  async onPress() {
    await copyText(text);
    showToast(i18next.t('comments.copied'));
  },
});
