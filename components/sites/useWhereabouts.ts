import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {useStore} from 'zustand';
import {findPosition} from '../../platform/location';
import {whereaboutsOf} from '../../services/sites/whereabouts';
import {showToast, useWorkspace} from '../generic';

export function useWhereabouts() {
  const {t} = useTranslation();
  const {state, setHere, ...actions} = whereaboutsOf(useWorkspace());

  const locateQuietly = useCallback(async () => {
    const position = await findPosition();
    if (position) {
      setHere(position);
    }
    return position;
  }, [setHere]);

  /** For a button: says why nothing happened. */
  async function locate() {
    const position = await locateQuietly();
    if (!position) {
      const settings = {
        label: t('sites.map.settings'),
        onPress: () => Linking.openSettings(),
      };
      showToast(
        t('sites.map.noPosition'),
        Platform.OS === 'web' ? undefined : settings,
      );
    }
    return position;
  }

  return {...useStore(state), ...actions, locate, locateQuietly};
}
