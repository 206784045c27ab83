import { createTransport } from 'nodemailer';
import type { CodeReply } from '@logbook/core/protocol/auth';
import { CODE_LIFE_MINUTES } from '@logbook/core/protocol/limits';
import { SECOND } from '@logbook/core/time';
import type { Settings } from '../settings';

export interface Mailer {
  delivery: CodeReply['delivery'];
  sendCode(address: string, code: string): Promise<void>;
}

// Under the app's own 10 s, so that it hears of the failure.
const SMTP_TIMEOUT = 8 * SECOND;

const consoleMailer: Mailer = {
  delivery: 'console',
  sendCode: async (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
};

export function mailerFor({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return consoleMailer;
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    delivery: 'email',
    async sendCode(address, code) {
      await transport.sendMail({
        from: MAIL_FROM,
        // As an object, so that nothing in it is read as a name or a second recipient.
        to: { name: '', address },
        subject: 'Your Bouldering Logbook sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, for ${CODE_LIFE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    },
  };
}
