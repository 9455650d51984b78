import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type Environment } from '../environments';
import { assertPortsFree } from '../prerequisites';
import type { RunningServer } from '../startProcess';

export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server that stores every message, and an HTTP server that lists them at /messages. */
export async function startMailServer({
  ports,
}: Environment): Promise<RunningServer> {
  await assertPortsFree({
    'the SMTP server': ports.smtp,
    'the mail inbox': ports.inbox,
  });
  const messages: CaughtMessage[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, finishMessage) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of session.envelope.rcptTo) {
          messages.push({
            to: recipient.address,
            subject,
            text: text.trimEnd(),
          });
        }
        finishMessage();
      }, finishMessage);
    },
  });

  const inboxServer = createServer((request, response) => {
    if (request.url === '/messages') {
      response
        .writeHead(200, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(messages));
    } else {
      response.writeHead(404).end();
    }
  });

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(ports.inbox, LOOPBACK_HOST), 'listening');

  return {
    async close() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
