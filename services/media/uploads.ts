import {createStore} from 'zustand/vanilla';
import {
  checkLimits,
  newMediaId,
  type MediaKind,
  type PickedMedia,
} from '../../models/media';
import {createSerial} from '../serial';
import {perWorkspace, type Workspace} from '../workspace';
import {fileName, transfer, type Outcome} from './transfer';

const STORAGE_KEY = 'uploads';

/** What is stored of a file that this device holds a copy of. */
interface Kept {
  id: string;
  kind: MediaKind;
  keptAt: number;
  /** A post's draft owns the copy, and forgets it itself. */
  inDraft?: boolean;
  sent?: boolean;
}

export interface Upload extends Kept {
  uri: string;
  phase: 'waiting' | 'sending' | 'sent' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
  failedAt?: number;
}

/** Copies of picked files, which outlive a restart, and their way to the server. */
export class Uploads {
  readonly state = createStore<{byId: Record<string, Upload>; loaded: boolean}>(
    () => ({byId: {}, loaded: false}),
  );
  private loading?: Promise<void>;
  private readonly writeInTurn = createSerial();
  private readonly sendInTurn = createSerial();
  private readonly running = new Map<
    string,
    {outcome: Promise<Outcome>; stop: AbortController}
  >();

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(() => this.running.forEach(({stop}) => stop.abort()));
  }

  get = (id: string) => this.state.getState().byId[id];
  all = () => Object.values(this.state.getState().byId);

  ready() {
    this.loading ??= this.load().catch(error => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Copies the file and gives its media id. Refuses one over the limits. */
  async keep(picked: PickedMedia, {inDraft}: Pick<Kept, 'inDraft'> = {}) {
    checkLimits(picked);
    const {diverId, files, now} = this.workspace;
    const id = newMediaId(diverId);
    const kept = {id, kind: picked.kind, keptAt: now(), inDraft};
    await files.copyIn(fileName(kept), picked.uri);
    const upload = await this.open(kept);
    await this.write(uploads => [...uploads, upload]);
    return id;
  }

  /** Files go one at a time. `waiting` means that there is no connection. */
  send(id: string) {
    if (!this.running.has(id)) {
      const stop = new AbortController();
      this.change(id, {phase: 'sending', progress: 0, error: undefined});
      const outcome = this.sendInTurn(() => this.run(id, stop.signal));
      this.running.set(id, {outcome, stop});
    }
    return this.running.get(id)!.outcome;
  }

  /** Stops sending, and removes the copies. */
  async forget(ids: string[]) {
    await this.ready();
    const gone = this.all().filter(({id}) => ids.includes(id));
    ids.forEach(id => this.running.get(id)?.stop.abort());
    await this.write(uploads => uploads.filter(({id}) => !ids.includes(id)));
    for (const upload of gone) {
      await this.workspace.files.remove(fileName(upload));
    }
  }

  markSent(id: string) {
    return this.write(uploads =>
      uploads.map(each => (each.id === id ? {...each, sent: true} : each)),
    );
  }

  private async run(id: string, signal: AbortSignal) {
    const {api, files, now} = this.workspace;
    const outcome = await transfer({
      api,
      files,
      id,
      signal,
      kind: this.get(id)?.kind ?? 'photo',
      onProgress: progress => this.change(id, {progress}),
    });
    this.running.delete(id);
    this.change(id, {
      ...outcome,
      progress: outcome.phase === 'sent' ? 1 : 0,
      failedAt: outcome.phase === 'failed' ? now() : undefined,
    });
    return outcome;
  }

  private async open(kept: Kept): Promise<Upload> {
    const uri = await this.workspace.files.uriOf(fileName(kept));
    return {...kept, uri, progress: 0, phase: kept.sent ? 'sent' : 'waiting'};
  }

  private async load() {
    const stored = await this.workspace.storage.getItem(STORAGE_KEY);
    const kept: Kept[] = JSON.parse(stored ?? '[]');
    this.publish(await Promise.all(kept.map(each => this.open(each))));
  }

  private write(edit: (uploads: Upload[]) => Upload[]) {
    return this.writeInTurn(async () => {
      await this.ready();
      const kept = edit(this.all()).map(
        ({id, kind, keptAt, inDraft, sent}) => ({
          id,
          kind,
          keptAt,
          inDraft,
          sent,
        }),
      );
      await this.workspace.storage.setItem(STORAGE_KEY, JSON.stringify(kept));
      // Edited again, as progress may have moved on meanwhile.
      this.publish(edit(this.all()));
    });
  }

  private change(id: string, patch: Partial<Upload>) {
    this.state.setState(({byId}) => ({
      byId: byId[id] ? {...byId, [id]: {...byId[id], ...patch}} : byId,
    }));
  }

  private publish(uploads: Upload[]) {
    const byId = Object.fromEntries(uploads.map(each => [each.id, each]));
    this.state.setState({byId, loaded: true});
  }
}

export const uploadsOf = perWorkspace(workspace => new Uploads(workspace));
