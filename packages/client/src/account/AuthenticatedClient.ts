import type { AccountReply } from '@logbook/core/protocol/auth';
import { hasCode, ServiceError } from '@logbook/core/protocol/errors';
import type { PhotoService } from '@logbook/core/protocol/photos';
import type { SyncService } from '@logbook/core/protocol/sync';
import type { Backend } from '../services/Backend';
import { checkServer } from './checkServer';
import type { Account } from './identity';
import type { AccountPorts } from './ports';
import { loadToken, storeToken } from './storedToken';

/** One account's calls to its server. It adds the token, and renews it when it is refused. */
export class AuthenticatedClient {
  private readonly ports: AccountPorts;
  private readonly backend: Backend;
  private readonly onDeleted: () => void;
  private readonly underWay = new Set<() => void>();
  private account: Account;
  private token: string | null = null;
  private renewal: Promise<string> | null = null;
  private deleting = false;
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
    this.ports = ports;
    this.account = account;
    this.backend = ports.backendAt(account.server);
    this.onDeleted = onDeleted;
  }

  describeAccount(): Promise<AccountReply> {
    return this.call((token) => this.backend.auth.describeAccount(token));
  }

  /** The caller erases the device, so `onDeleted` isn't called meanwhile. */
  async deleteAccount(): Promise<void> {
    this.deleting = true;
    try {
      await this.authorized((token) => this.backend.auth.deleteAccount(token));
    } catch (error) {
      if (!hasCode(error, 'account_deleted')) throw error;
    } finally {
      this.deleting = false;
    }
  }

  /** Takes the token of a new sign-in to the same account. */
  async replaceToken(account: Account, token: string): Promise<void> {
    const previous = this.token;
    this.account = account;
    await this.keep(token);
    if (previous !== token) this.revoke(previous);
  }

  /** Fails the calls under way and all later ones, so that no late reply reaches a logbook. */
  close(): void {
    this.closed = true;
    for (const abandon of this.underWay) abandon();
  }

  private revoke(token: string | null): void {
    if (token) this.present(token, (old) => this.backend.auth.signOut(old)).catch(() => undefined);
  }

  private call<T>(send: (token: string) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const abandon = (): void => reject(new ServiceError('offline'));
      if (this.closed) return abandon();
      this.underWay.add(abandon);
      void this.authorized(send)
        .then(resolve, (error: Error) => {
          reject(error);
          if (hasCode(error, 'account_deleted') && !this.closed && !this.deleting) this.onDeleted();
        })
        .finally(() => this.underWay.delete(abandon));
    });
  }

  /** The only way in which a token leaves the device. */
  private async present<T>(token: string, send: (token: string) => Promise<T>): Promise<T> {
    await checkServer(this.ports, this.account);
    return send(token);
  }

  private async authorized<T>(send: (token: string) => Promise<T>): Promise<T> {
    // The bare id opens nothing, but the refusal says whether the account was deleted.
    const token = (await this.currentToken()) ?? this.account.userId;
    try {
      return await this.present(token, send);
    } catch (error) {
      if (!hasCode(error, 'unauthorized') || this.closed) throw error;
      if (this.token && this.token !== token) return this.present(this.token, send);
      this.renewal ??= this.renew(token).finally(() => (this.renewal = null));
      return this.present(await this.renewal, send);
    }
  }

  private async renew(refused: string): Promise<string> {
    const { token } = await this.present(refused, (old) => this.backend.auth.renew(old));
    if (this.closed) {
      this.revoke(token);
      throw new ServiceError('offline');
    }
    if (this.token === refused) await this.keep(token);
    return this.token ?? token;
  }

  private async keep(token: string): Promise<void> {
    await storeToken(this.ports.vault, this.account, token);
    this.token = token;
  }

  private async currentToken(): Promise<string | null> {
    if (this.token) return this.token;
    const stored = await loadToken(this.ports.vault, this.account);
    return (this.token ??= stored);
  }
}
