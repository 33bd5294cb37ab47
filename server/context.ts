import type {FastifyBaseLogger} from 'fastify';
import type {RecordTypeName} from '../models/sync/recordTypes';
import type {TargetType} from '../models/target';
import type {Clock} from '../models/time';
import type {Tokens} from './accounts/tokens';
import type {Config} from './config';
import type {Db} from './db';
import type {Router} from './http/router';
import type {Mailer} from './mail';
import type {Realtime} from './realtime';
import type {TargetKind} from './targets';

/** Everything that a feature may use. */
export interface Context {
  config: Config;
  db: Db;
  now: Clock;
  log: FastifyBaseLogger;
  mail: Mailer;
  tokens: Tokens;
  realtime: Realtime;
  features: Feature[];
  /** A link to a path of the app, for mail. */
  link(path: string, query?: Record<string, string>): string;
}

/** Runs on one process at a time, about once in `everyMs`. */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

/** `dive-log-social NAME ARGS…`, which also works beside a running server. */
export interface OperatorCommand {
  /** One or more words, such as `sites import`. */
  name: string;
  usage: string;
  summary: string;
  /** Resolves to what to print. Paths in `args` are relative to `cwd`. */
  run(context: Context, args: string[], cwd: string): Promise<string>;
}

export interface ChangedRecord {
  type: RecordTypeName;
  id: string;
  /** The record's data, or undefined while it is absent or deleted. */
  before?: Record<string, unknown>;
  after?: Record<string, unknown>;
}

/** `diverId` blocked `otherId` or listed them as a buddy, or undid that. */
export interface RelationChange {
  kind: 'block' | 'buddy';
  diverId: string;
  otherId: string;
  on: boolean;
}

export interface Feature {
  /** Adds routes and socket handlers. Operator commands do not call it. */
  serve?(context: Context, router: Router): void | Promise<void>;
  jobs?: Job[];
  commands?: OperatorCommand[];
  targets?: Partial<Record<TargetType, TargetKind>>;
  /** After the commit, for taking live access away at once. */
  afterRelationChanged?(
    context: Context,
    change: RelationChange,
  ): Promise<void>;
  /** After an address was confirmed or a profile was saved. */
  afterAccountChanged?(context: Context, accountId: string): Promise<void>;
  /** After synced records were committed. */
  afterRecordsChanged?(
    context: Context,
    ownerId: string,
    changes: ChangedRecord[],
  ): Promise<void>;
  /** After divers gained or lost the right to act as a page, or it was deleted. */
  afterPageStaffChanged?(
    context: Context,
    change: {pageId: string; added: string[]; removed: string[]},
  ): Promise<void>;
  /**
   * Inside the deleting transaction, for what foreign keys cannot do. It may
   * refuse, and may return work to do once the deletion is committed.
   */
  beforeAccountDeleted?(
    context: Context,
    tx: Db,
    accountId: string,
  ): Promise<void | (() => void | Promise<void>)>;
}
