import type {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Account} from '../../models/account';
import * as accounts from '../../models/api/accounts';
import type {Endpoint} from '../../models/api/contract';
import type {
  FileStore,
  KeyValueStore,
  NetworkMonitor,
  SecretStore,
} from '../../models/platform';
import type {Clock} from '../../models/time';
import {createApi, type Api, type Credentials} from '../api';
import {callChecked} from '../api/checked';
import {createWorkspace, type Workspace} from '../workspace';
import {watchForRestore} from './serverEra';
import {createCredentials} from './credentials';
import {
  findLogbookName,
  forgetLogbookName,
  rememberLogbookName,
} from './localLogbooks';

export interface Device {
  openStorage(name: string): KeyValueStore;
  openFiles(name: string): FileStore;
  secret: SecretStore;
  network: NetworkMonitor;
  defaultAddress: string;
  now: Clock;
  /** Starts the features that work in the background. */
  onWorkspace?(workspace: Workspace): void;
}

export type SessionState =
  | {status: 'starting'}
  | {status: 'failed'; error: unknown}
  /** `expired` names the account whose unsynced edits wait on this device. */
  | {status: 'signedOut'; expired?: Account}
  | {status: 'needsProfile'; account: Account}
  | {status: 'signedIn'; account: Account; workspace: Workspace};

type Saved = accounts.Session & {address: string; logbookName: string};

const ADDRESS_KEY = 'serverAddress';

/** Who is signed in. It never waits for the network to open a logbook. */
export class Session {
  readonly state = createStore<SessionState>(() => ({status: 'starting'}));
  /** Settings of the device rather than of an account. */
  readonly deviceStorage: KeyValueStore;
  address: string;
  private current?: {
    saved: Saved;
    credentials: Credentials;
    workspace?: Workspace;
  };

  constructor(private readonly device: Device) {
    this.deviceStorage = device.openStorage('device');
    this.address = device.defaultAddress;
  }

  /** Signed in if the diver is, with or without a profile. */
  get api(): Api {
    const {address, current} = this;
    return (
      current?.workspace?.api ??
      createApi({address, credentials: current?.credentials})
    );
  }

  /** Call at start, and again to retry after `failed`. */
  async restore() {
    try {
      const [secret, address] = await Promise.all([
        this.device.secret.read(),
        this.deviceStorage.getItem(ADDRESS_KEY),
      ]);
      const saved: Saved | undefined = secret ? JSON.parse(secret) : undefined;
      // Tokens go only to the server that issued them.
      this.address = saved?.address ?? address ?? this.address;
      if (saved) {
        this.open(saved);
        this.refreshAccount().catch(() => undefined);
      } else {
        this.state.setState({status: 'signedOut'}, true);
      }
    } catch (error) {
      this.state.setState({status: 'failed', error}, true);
    }
  }

  /** While signed out. Rejects unless one of our servers answers there. */
  async setAddress(typed: string) {
    const bare = typed.trim().replace(/\/+$/, '');
    const address = /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
    await callChecked(createApi({address}), accounts.getServerInfo, {});
    await this.deviceStorage.setItem(ADDRESS_KEY, address);
    this.address = address;
  }

  signUp(input: z.input<typeof accounts.signUp.input>) {
    return this.begin(accounts.signUp, input);
  }

  signIn(input: z.input<typeof accounts.signIn.input>) {
    return this.begin(accounts.signIn, input);
  }

  resetPassword(input: z.input<typeof accounts.resetPassword.input>) {
    return this.begin(accounts.resetPassword, input);
  }

  saveProfile(input: z.input<typeof accounts.saveProfile.input>) {
    return this.updateAccount(accounts.saveProfile, input);
  }

  confirmEmail(token: string) {
    return this.updateAccount(accounts.confirmEmail, {token});
  }

  refreshAccount() {
    return this.updateAccount(accounts.getAccount, {});
  }

  /** Clears the account from the device; unsent work stays for the next sign-in. */
  async signOut() {
    const {saved, workspace} = this.current ?? {};
    const unsent = await workspace?.countUnsent().catch(() => 1);
    if (saved) {
      const {address, refreshToken} = saved;
      createApi({address})
        .call(accounts.signOut, {refreshToken})
        .catch(() => undefined);
    }
    await this.end({status: 'signedOut'}, {keepsLogbook: Boolean(unsent)});
  }

  async deleteAccount(password: string) {
    await this.api.call(accounts.deleteAccount, {password});
    await this.end({status: 'signedOut'}, {keepsLogbook: false});
  }

  private async begin<Input extends z.ZodType>(
    endpoint: Endpoint<Input, typeof accounts.sessionSchema>,
    input: z.input<Input>,
  ) {
    const {address, deviceStorage} = this;
    const started = await callChecked(createApi({address}), endpoint, input);
    const logbookName = await findLogbookName(
      deviceStorage,
      address,
      started.account,
    );
    const saved = {...started, address, logbookName};
    await this.close();
    await this.device.secret.write(JSON.stringify(saved));
    this.open(saved);
  }

  private async updateAccount<Input extends z.ZodType>(
    endpoint: Endpoint<Input, typeof accounts.getAccount.output>,
    input: z.input<Input>,
  ) {
    const {current} = this;
    const account = await callChecked(this.api, endpoint, input);
    if (current && current === this.current) {
      current.saved = {...current.saved, account};
      this.publish();
      await this.device.secret.write(JSON.stringify(current.saved));
    }
  }

  private open(saved: Saved) {
    const credentials = createCredentials(saved.address, saved, ({body}) => {
      if (this.current?.credentials === credentials) {
        const keepsLogbook = body.code !== 'accountDeleted';
        const expired = keepsLogbook ? saved.account : undefined;
        void this.end({status: 'signedOut', expired}, {keepsLogbook});
      }
    });
    this.current = {saved, credentials};
    this.publish();
  }

  /** Starts the features again with an empty cache. */
  private async reopen(workspace: Workspace) {
    const {current} = this;
    if (current?.workspace === workspace) {
      this.state.setState({status: 'starting'}, true);
      await this.close();
      await workspace.cache.clear().finally(() => this.open(current.saved));
    }
  }

  private publish() {
    const current = this.current!;
    const {account, address, logbookName} = current.saved;
    if (!account.profile) {
      this.state.setState({status: 'needsProfile', account}, true);
      return;
    }
    if (!current.workspace) {
      const {openStorage, network, now, onWorkspace} = this.device;
      const workspace = createWorkspace({
        diverId: account.id,
        address,
        network,
        now,
        credentials: current.credentials,
        storage: openStorage(`logbook-${logbookName}`),
        cache: openStorage(`cache-${account.id}`),
        files: this.device.openFiles(`media-${account.id}`),
      });
      current.workspace = workspace;
      watchForRestore(workspace, () => this.reopen(workspace));
      onWorkspace?.(workspace);
      workspace.start();
    }
    this.state.setState(
      {status: 'signedIn', account, workspace: current.workspace},
      true,
    );
  }

  private async close() {
    const workspace = this.current?.workspace;
    this.current = undefined;
    await workspace?.close();
  }

  private async end(
    state: SessionState,
    {keepsLogbook}: {keepsLogbook: boolean},
  ) {
    if (!this.current) {
      return;
    }
    const {
      saved: {address, account, logbookName},
      workspace,
    } = this.current;
    this.state.setState({status: 'starting'}, true);
    try {
      await this.close();
      if (keepsLogbook) {
        await rememberLogbookName(
          this.deviceStorage,
          address,
          account,
          logbookName,
        );
      } else {
        await workspace?.storage.clear();
        await forgetLogbookName(this.deviceStorage, address, account);
      }
      await workspace?.cache.clear();
    } finally {
      await this.device.secret
        .clear()
        .finally(() => this.state.setState(state, true));
    }
  }
}
