import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { expect } from '@playwright/test';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps the messages it accepts. */
export class MailServer {
  /** While true, every message is refused with a temporary error. */
  isRejecting = false;

  private readonly deliveries: { recipient: string; mail: ParsedMail }[] = [];
  private readonly takenMessages = new Set<ParsedMail>();

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, callback) =>
      callback(
        this.isRejecting
          ? Object.assign(new Error('Try again later'), { responseCode: 451 })
          : null,
      ),
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          this.deliveries.push({ recipient: address, mail });
        }
        callback();
      }, callback);
    },
  });

  get port(): number {
    return (this.server.server.address() as AddressInfo).port;
  }

  async start(): Promise<void> {
    // A killed API process resets its connections, which is not a failure.
    this.server.on('error', () => undefined);
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    await new Promise<void>(resolve => this.server.close(resolve));
  }

  getMessages(recipient: string): ParsedMail[] {
    return this.deliveries
      .filter(delivery => delivery.recipient === recipient)
      .map(delivery => delivery.mail);
  }

  /** Waits for the oldest message to `recipient` that was not taken before. */
  async takeMessage(recipient: string): Promise<ParsedMail> {
    const findMessage = () =>
      this.getMessages(recipient).find(mail => !this.takenMessages.has(mail));
    await expect.poll(findMessage, `e-mail to ${recipient}`).toBeDefined();
    const message = findMessage() as ParsedMail;
    this.takenMessages.add(message);
    return message;
  }

  /** Returns the invite or reset code of the next message to `recipient`. */
  async takeCode(recipient: string): Promise<string> {
    const { text } = await this.takeMessage(recipient);
    const code = text?.match(/\b\d{8}\b/)?.[0];
    if (!code) {
      throw new Error(`No 8-digit code in the e-mail to ${recipient}: ${text}`);
    }
    return code;
  }
}
