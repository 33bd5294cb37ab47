import type {Dive} from '../../models/dive';
import {i18next} from '../../translation';
import {openScreen} from '../navigation';
import {exportSelection} from './selection';

/** The menu entry or header button that exports a filtered list. */
export const exportListAction = (dives: readonly Pick<Dive, 'id'>[]) => ({
  icon: 'share' as const,
  label: i18next.t('transfer.export.shownDives'),
  onPress: () =>
    openScreen('Export', {selection: exportSelection(dives.map(({id}) => id))}),
});
