import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../dev/environments';
import { createSmtpMailer } from '../../../functions/src/notifications/smtpMailer';

const SMTP_TIMEOUT_MS = 1500;

export type FaultySmtpServer = Awaited<
  ReturnType<typeof startFaultySmtpServer>
>;

/** Starts an SMS gateway on a free loopback port, with the shipped mailer pointed at it. `faults` is keyed by phoneE164. */
export async function startFaultySmtpServer() {
  const faults = new Map<string, 'refuse' | 'hang'>();
  const acceptedPhones: string[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 10,
    onRcptTo({ address }, _session, respond) {
      const fault = faults.get(getPhoneNumber(address));
      if (fault !== 'hang') {
        respond(fault && new Error(`Unknown recipient ${address}`));
      }
    },
    onData(stream, { envelope }, respond) {
      stream.resume().once('end', () => {
        acceptedPhones.push(getPhoneNumber(envelope.rcptTo[0].address));
        respond();
      });
    },
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    faults,
    listAcceptedPhones: () => acceptedPhones.toSorted(),
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: (listener.address() as AddressInfo).port,
      requireTLS: false,
      fromAddress: 'hello@pipit.test',
      smsAddressTemplate: '{number}@sms.pipit.test',
      timeoutMs: SMTP_TIMEOUT_MS,
    }),
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

function getPhoneNumber(gatewayAddress: string) {
  return `+${gatewayAddress.split('@')[0]}`;
}
