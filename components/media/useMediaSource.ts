import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {MediaSize} from '../../models/media';
import {mediaPassQuery, remoteSource} from '../../services/media/sources';
import {uploadsOf} from '../../services/media/uploads';
import {useWorkspace} from '../generic/workspace';

/** The device's own copy while it has one, else the server's. */
export function useMediaSource(id: string, size: MediaSize) {
  const workspace = useWorkspace();
  const {state} = uploadsOf(workspace);
  const copy = useStore(state, ({byId}) => byId[id]?.uri);
  const pass = useQuery(mediaPassQuery(workspace.api)).data?.pass;
  return useMemo(
    () =>
      copy
        ? {key: copy, source: {uri: copy}}
        : pass === undefined
          ? undefined
          : {
              key: pass + id,
              source: remoteSource(workspace.api, pass, id, size),
            },
    [copy, pass, workspace, id, size],
  );
}
