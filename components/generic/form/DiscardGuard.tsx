import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {confirm} from '../overlays';

/** Asks before the screen closes while there is something to lose. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => void) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({data}) => {
    const discard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    });
    if (discard) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}

/** The same for the form around it. Leaving from within its submit is let through. */
export function DiscardGuard({onDiscard}: {onDiscard?(): void}) {
  const {dirty, isSubmitting} = useFormikContext();
  useDiscardGuard(dirty && !isSubmitting, onDiscard);
  return null;
}
