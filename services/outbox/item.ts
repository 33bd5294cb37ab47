import type {RefusalBody} from '../../models/api/contract';
import type {Workspace} from '../workspace';

/** Stored as it is, so a kind must keep reading its earlier payloads. */
export interface OutboxItem<Payload = unknown> {
  /** Made on the device and unique for good, so the server can drop repeats. */
  id: string;
  kind: string;
  lane: string;
  order: number;
  createdAt: string;
  payload: Payload;
  /** The server's final "no". The item stays until it is retried or discarded. */
  refusal?: RefusalBody;
}

export interface OutboxKind<Payload> {
  name: string;
  /** Items of one lane go one at a time, in order; lanes do not wait for each other. */
  lane(payload: Payload): string;
  /** A new item takes the place of earlier ones with the same subject. */
  subject?(payload: Payload): string;
  /**
   * May run more than once for an item. The item leaves the outbox when this
   * resolves, so put the server's answer on screen first.
   */
  send(workspace: Workspace, item: OutboxItem<Payload>): Promise<unknown>;
}
