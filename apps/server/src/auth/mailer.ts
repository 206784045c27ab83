import { createTransport } from 'nodemailer';
import type { CodeReply } from '@logbook/core/protocol/auth';
import { CODE_LENGTH } from '@logbook/core/protocol/limits';
import { SECOND } from '@logbook/core/time';
import type { Settings } from '../settings';

export interface Mailer {
  delivery: CodeReply['delivery'];
  sendCode(address: string, code: string, lifeMinutes: number): Promise<void>;
  /** Tells an address why it gets no code. */
  sendNoAccount(address: string): Promise<void>;
}

/** For the whole send. It is under the app's own 10 s, so that the app hears of the failure. */
const SEND_TIMEOUT = 8 * SECOND;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

const WHY_LONG =
  'It is longer than usual, because there have been many tries to sign in with this address. Copy and paste it.';

export const consoleMailer: Mailer = {
  delivery: 'console',
  sendCode: async (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
  sendNoAccount: async (address) => console.log(`There is no account for ${address}`),
};

export function smtpMailer(url: string, from: string, timeout = SEND_TIMEOUT): Mailer {
  const { username, hostname } = new URL(url);
  // Left to itself, nodemailer logs in without TLS wherever STARTTLS isn't offered.
  const needsTls = username !== '' && !LOOPBACK.test(hostname);
  const transport = createTransport({ url, ...(needsTls && { requireTLS: true }) });

  async function send(address: string, subject: string, paragraphs: string[]): Promise<void> {
    await transport.sendMail({
      from,
      // As an object, so that nothing in it is read as a name or a second recipient.
      to: { name: '', address },
      subject,
      text: [...paragraphs, 'If you did not ask for a code, you can ignore this e-mail.'].join(
        '\n\n',
      ),
      signal: AbortSignal.timeout(timeout),
    });
  }

  return {
    delivery: 'email',
    sendCode: (address, code, lifeMinutes) =>
      send(address, 'Your Bouldering Logbook sign-in code', [
        `Your sign-in code is ${code}`,
        ...(code.length > CODE_LENGTH ? [WHY_LONG] : []),
        `It works once, for ${lifeMinutes} minutes.`,
      ]),
    sendNoAccount: (address) =>
      send(address, 'Signing in to Bouldering Logbook', [
        'This address has no account, and the server takes no new accounts.',
        'If you have one under another address, sign in with that.',
        'To get one, ask whoever runs the server to add you to ALLOWED_EMAILS.',
      ]),
  };
}

export function mailerFor({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  return SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer;
}
