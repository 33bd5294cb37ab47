import {createStore} from 'zustand/vanilla';
import type {Logbook} from '../../formats/logbook';
import {
  planImport,
  resolveImport,
  type Choices,
  type ImportPlan,
} from '../../formats/plan';
import {readLogbooks, type FailedFile} from '../../formats/read';
import type {DuplicateChoice} from '../../models/dive/duplicates';
import type {PickedFiles} from '../../models/files';
import {perWorkspace, type Workspace} from '../workspace';
import {byPercent, createPause} from './pacing';
import {untilCaughtUp} from './untilCaughtUp';

const DIVES_PER_SAVE = 100;

/** What was read, apart from the dives themselves. */
export interface FileReports {
  read: (Omit<Logbook, 'dives' | 'gear'> & {diveCount: number})[];
  failed: FailedFile[];
}

export interface ImportCounts {
  added: number;
  merged: number;
  skipped: number;
  gear: number;
}

export type ImportPreview = {
  phase: 'preview';
  reports: FileReports;
  plan: ImportPlan;
  choices: Choices;
};

export type ImportState =
  | {phase: 'idle'; error?: unknown}
  | {phase: 'reading' | 'saving'; progress: number}
  | ImportPreview
  /** The device refused a write; `confirm` goes on from there. */
  | {phase: 'interrupted'; saved: number; total: number}
  | {phase: 'done'; reports: FileReports; counts: ImportCounts};

/** One import at a time: read, preview, save. Nothing is written before `confirm`. */
class Importer {
  readonly state = createStore<ImportState>(() => ({phase: 'idle'}));
  private reading?: AbortController;
  private resume?: () => Promise<void>;

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(() => this.reset());
  }

  async read(picked: PickedFiles) {
    this.reset();
    const {signal} = (this.reading = new AbortController());
    const show = (state: ImportState) => signal.aborted || this.show(state);
    const pause = createPause(signal);
    const {records, now} = this.workspace;
    show({phase: 'reading', progress: 0});
    try {
      const {logbooks, failed} = await readLogbooks(picked.files, {
        now: now(),
        pause,
        onProgress: byPercent(progress => show({phase: 'reading', progress})),
      });
      // Duplicates can be found only among dives that have arrived.
      await untilCaughtUp(this.workspace, signal);
      const kept = {
        dives: records.of('dive').all(),
        gear: records.of('gear').all(),
      };
      const plan = await planImport(logbooks, kept, pause);
      const read = logbooks.map(({dives, gear, ...report}) => ({
        ...report,
        diveCount: dives.length,
      }));
      const reports = {read, failed};
      show({phase: 'preview', reports, plan, choices: new Map()});
    } catch (error) {
      show({phase: 'idle', error});
    } finally {
      await picked.release();
    }
  }

  /** For one incoming dive or, without an id, for every duplicate. */
  choose(choice: DuplicateChoice, diveId?: string) {
    const state = this.state.getState();
    if (state.phase === 'preview') {
      const ids = diveId
        ? [diveId]
        : state.plan.dives.filter(one => one.duplicate).map(one => one.dive.id);
      const choices = new Map(state.choices);
      ids.forEach(id => choices.set(id, choice));
      this.show({...state, choices});
    }
  }

  async confirm() {
    const state = this.state.getState();
    if (state.phase === 'preview') {
      this.show({phase: 'saving', progress: 0});
      this.resume = await this.prepareSaving(state);
      await this.resume();
    } else if (state.phase === 'interrupted') {
      await this.resume?.();
    }
  }

  /** Cancels the reading, or forgets a preview or a summary. */
  reset() {
    if (this.state.getState().phase !== 'saving') {
      this.reading?.abort();
      this.resume = undefined;
      this.show({phase: 'idle'});
    }
  }

  private show(state: ImportState) {
    this.state.setState(state, true);
  }

  private async prepareSaving({plan, choices, reports}: ImportPreview) {
    const {records} = this.workspace;
    const pause = createPause();
    const kept = records.of('dive').all();
    const bases = new Map(kept.map(dive => [dive.id, dive]));
    const {dives, counts} = await resolveImport(plan, choices, kept, pause);
    const gear = plan.newGear;
    let saved = 0;
    return async () => {
      try {
        this.show({phase: 'saving', progress: saved / dives.length});
        await records.of('gear').saveMany(gear.map(data => ({data})));
        while (saved < dives.length) {
          const batch = dives.slice(saved, saved + DIVES_PER_SAVE);
          await records.of('dive').saveMany(
            batch.map(({dive, packed}) => ({
              data: dive,
              basis: bases.get(dive.id),
              attachment: packed,
            })),
          );
          saved += batch.length;
          this.show({phase: 'saving', progress: saved / dives.length});
          await pause();
        }
        this.resume = undefined;
        const all = {...counts, gear: gear.length};
        this.show({phase: 'done', reports, counts: all});
      } catch {
        this.show({phase: 'interrupted', saved, total: dives.length});
      }
    };
  }
}

export const importerOf = perWorkspace(workspace => new Importer(workspace));
