import type { Page } from '@playwright/test';

/** From the next load on, statements pass through this module on their way to SQLite's worker. */
export async function watchSqlite(page: Page) {
  await page.addInitScript(() => {
    const sqlite = (window.sqlite = {
      failing: '',
      failures: 0,
      held: null,
      unanswered: new Set(),
    });
    const answered = ({ data }) => setTimeout(() => sqlite.unanswered.delete(data.id));
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const send = () => {
        if (sqlite.failures > 0 && message.payload?.sql?.includes(sqlite.failing)) {
          message.payload.sql = 'FAIL';
          sqlite.failures--;
        }
        post.call(this, message);
      };
      sqlite.unanswered.add(message.id);
      this.addEventListener('message', answered);
      if (sqlite.held) sqlite.held.push(send);
      else send();
    };
  });
}

/** Makes the next statements that contain some text fail. */
export const failStatementsWith = (page: Page, failing: string, failures: number) =>
  page.evaluate((plan) => void Object.assign(window.sqlite, plan), { failing, failures });

/** Lets no statement through until the result is called. */
export async function holdStatements(page: Page) {
  await page.evaluate('sqlite.held = []');
  return () => page.evaluate('sqlite.held.forEach((send) => send()), (sqlite.held = null)');
}

/** Waits until every queued write has been committed. */
export const written = (page: Page) =>
  page.waitForFunction(() => window.sqlite.unanswered.size === 0);
