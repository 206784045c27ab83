import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It asks for a password, and bounces `@bounce.example`. */
export async function startSmtp(tls: 'none' | 'starttls' | 'implicit' = 'none') {
  const logins: { secure: boolean }[] = [];
  const mails: { to: string[]; from: string; source: string }[] = [];
  const server = new SMTPServer({
    // With the library's own certificate, which nobody trusts.
    secure: tls === 'implicit',
    disabledCommands: tls === 'none' ? ['STARTTLS'] : [],
    logger: false,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ secure });
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@bounce.example') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      const from = envelope.mailFrom ? envelope.mailFrom.address : '';
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, from, source: await text(stream) });
      done();
    },
  });
  // A client that distrusts the certificate hangs up.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `${tls === 'implicit' ? 'smtps' : 'smtp'}://logbook:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    logins,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
