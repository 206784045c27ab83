import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../../testing/smtp';
import { smtpMailer } from './mailer';

const TRUSTING = '?tls.rejectUnauthorized=false';
// This machine, under an address that the mailer takes for another's.
const asRemote = (url: string) => url.replace('127.0.0.1', '[::ffff:127.0.0.1]');

const send = (url: string, timeout?: number) =>
  smtpMailer(url, 'logbook@example.com', timeout).sendCode('ana@example.com', '123456', 10);

async function smtpWith(tls: Parameters<typeof startSmtp>[0]) {
  const smtp = await startSmtp(tls);
  onTestFinished(smtp.close);
  return smtp;
}

test.each(['starttls', 'implicit'] as const)(
  'a login goes over %s TLS, to a trusted server only',
  async (tls) => {
    const smtp = await smtpWith(tls);
    await expect(send(asRemote(smtp.url))).rejects.toThrow('certificate');
    await send(asRemote(smtp.url) + TRUSTING);
    expect([smtp.logins, smtp.mails.length]).toEqual([[{ secure: true }], 1]);
  },
);

test('without STARTTLS, a password goes only to loopback', async () => {
  const smtp = await smtpWith('none');
  for (const options of ['', '?ignoreTLS=true', '?requireTLS=false']) {
    await expect(send(asRemote(smtp.url) + options)).rejects.toThrow('STARTTLS');
  }
  expect(smtp.logins).toEqual([]);
  await send(smtp.url);
  expect(smtp.logins).toEqual([{ secure: false }]);
});

test('a send that never ends is given up, and its connection closed', async () => {
  const stalling = createServer((socket) => socket.resume().write('220 Hello\r\n'));
  onTestFinished(() => new Promise((resolve) => stalling.close(() => resolve())));
  await once(stalling.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(stalling.address() as AddressInfo).port}`;
  await expect(send(url, 200)).rejects.toThrow(/abort/i);
});
