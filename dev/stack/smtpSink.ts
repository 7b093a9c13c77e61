import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMail`. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void) {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream),
      );
      session.envelope.rcptTo.forEach(({ address }) =>
        onMail({ recipient: address, subject, text }),
      );
      callback();
    },
  });
  await once(sink.listen(0, '127.0.0.1'), 'listening');
  return {
    smtpPort: (sink.server.address() as AddressInfo).port,
    stopSink: () => sink.close(),
  };
}
