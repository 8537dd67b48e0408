import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const codeIn = (mail) => /^\d{6,8}$/m.exec(mail.text)[0];

/**
 * A real SMTP server on loopback. `mails` are parsed, each with its `recipients`. It knows no address that starts with
 * "unknown". Set `refusing` to turn mail away for the time being.
 */
export async function startMailServer({ maxClients } = {}) {
  const mailServer = { mails: [], refusing: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    lenientAddressParsing: true,
    logger: false,
    closeTimeout: 100,
    maxClients,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null),
    async onData(stream, session, done) {
      const mail = await simpleParser(stream);
      if (mailServer.refusing) return done(new Error(`Refused: ${mail.text}`));
      mailServer.mails.push({ ...mail, recipients: session.envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mailServer, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    codeFor: (email) => codeIn(mailServer.mails.findLast((mail) => mail.recipients.includes(email))),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
