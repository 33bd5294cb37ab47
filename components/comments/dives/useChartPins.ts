import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {attempt} from '../../generic';
import type {ThreadView} from '../useThread';

/** Ties a dive's chart to its thread: markers for pinned comments, and a way to pin one. */
export function useChartPins(
  {controls, query, rows}: ThreadView,
  closed?: boolean,
) {
  const {t} = useTranslation();
  const {focus} = controls;
  const highlightedId = useStore(focus, state => state.highlightedId);
  const pins = new Map(query.data?.pins.map(({id, tSec}) => [id, tSec]));
  for (const row of rows) {
    const tSec = row.kind === 'comment' ? row.comment.content?.tSec : undefined;
    if (row.kind === 'comment' && typeof tSec === 'number') {
      pins.set(row.comment.id, tSec);
    }
  }
  const pickMoment = {
    label: t('comments.pin.pick'),
    onPick: (tSec: number) =>
      focus.setState({pinSec: Math.floor(tSec), isWriting: true}),
  };
  return {
    markers: [...pins].map(([id, tSec]) => ({id, tSec})),
    highlightedId,
    onPickMarker: (id: string) => attempt(() => controls.show(id)),
    pickMoment: closed ? undefined : pickMoment,
  };
}
