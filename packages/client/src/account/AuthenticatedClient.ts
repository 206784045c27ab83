import { ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import type { PhotoService } from '@logbook/core/protocol/photos';
import type { SyncService } from '@logbook/core/protocol/sync';
import type { Backend } from '../services/Backend';
import type { Account } from './identity';
import type { AccountPorts, Vault } from './ports';
import { loadToken, storeToken } from './storedToken';

const is = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ServiceError && error.code === code;

/** One account's calls to its server. It adds the token, and renews it when it is refused. */
export class AuthenticatedClient {
  private readonly account: Account;
  private readonly backend: Backend;
  private readonly vault: Vault;
  private readonly onDeleted: () => void;
  private readonly underWay = new Set<() => void>();
  private token: string | null = null;
  private renewal: Promise<string> | null = null;
  private closed = false;

  readonly sync: SyncService = {
    push: (rows, tag) => this.call((token) => this.backend.sync(token).push(rows, tag)),
    pull: (since, limit) => this.call((token) => this.backend.sync(token).pull(since, limit)),
  };

  readonly photos: PhotoService = {
    upload: (file, jpeg) => this.call((token) => this.backend.photos(token).upload(file, jpeg)),
    download: (file) => this.call((token) => this.backend.photos(token).download(file)),
    missing: () => this.call((token) => this.backend.photos(token).missing()),
  };

  constructor(ports: AccountPorts, account: Account, onDeleted: () => void) {
    this.account = account;
    this.backend = ports.backendAt(account.server);
    this.vault = ports.vault;
    this.onDeleted = onDeleted;
  }

  async deleteAccount(): Promise<void> {
    try {
      await this.authorized((token) => this.backend.auth.deleteAccount(token));
    } catch (error) {
      if (!is(error, 'account_deleted')) throw error;
    }
  }

  /** Takes the token of a new sign-in to the same account. */
  async replaceToken(token: string): Promise<void> {
    const previous = this.token;
    await this.keep(token);
    if (previous !== token) this.revoke(previous);
  }

  /** Fails the calls under way and all later ones, so that no late reply reaches a logbook. */
  close(): void {
    this.closed = true;
    for (const abandon of this.underWay) abandon();
  }

  private revoke(token: string | null): void {
    if (token) this.backend.auth.signOut(token).catch(() => undefined);
  }

  private call<T>(send: (token: string) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const abandon = (): void => reject(new ServiceError('offline'));
      if (this.closed) return abandon();
      this.underWay.add(abandon);
      void this.authorized(send)
        .then(resolve, (error: Error) => {
          reject(error);
          if (is(error, 'account_deleted') && !this.closed) this.onDeleted();
        })
        .finally(() => this.underWay.delete(abandon));
    });
  }

  private async authorized<T>(send: (token: string) => Promise<T>): Promise<T> {
    const token = await this.currentToken();
    if (!token) throw new ServiceError('unauthorized');
    try {
      return await send(token);
    } catch (error) {
      if (!is(error, 'unauthorized') || this.closed) throw error;
      if (this.token && this.token !== token) return send(this.token);
      this.renewal ??= this.renew(token).finally(() => (this.renewal = null));
      return send(await this.renewal);
    }
  }

  private async renew(refused: string): Promise<string> {
    const { token } = await this.backend.auth.renew(refused);
    if (this.closed) {
      this.revoke(token);
      throw new ServiceError('offline');
    }
    if (this.token === refused) await this.keep(token);
    return this.token ?? token;
  }

  private async keep(token: string): Promise<void> {
    await storeToken(this.vault, this.account, token);
    this.token = token;
  }

  private async currentToken(): Promise<string | null> {
    if (this.token) return this.token;
    const stored = await loadToken(this.vault, this.account);
    return (this.token ??= stored);
  }
}
