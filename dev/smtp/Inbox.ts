import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

import type { Email } from '../control/api';
import { LOOPBACK_HOST } from '../loopback';

const MAX_EMAIL_COUNT = 1000;

/** An SMTP server that keeps the newest messages in memory and delivers none. */
export class Inbox {
  private emails: Email[] = [];
  private nextId = 1;
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      const to = session.envelope.rcptTo
        .map(recipient => recipient.address)
        .join(', ');
      this.storeEmail(to, stream).then(() => callback(), callback);
    },
  });

  constructor(private readonly onEmail?: (email: Email) => void) {}

  async listen(port: number): Promise<void> {
    this.server.on('error', error =>
      console.error(`SMTP inbox: ${error.message}`),
    );
    await once(this.server.listen(port, LOOPBACK_HOST), 'listening');
  }

  listEmails(to?: string): Email[] {
    return to ? this.emails.filter(email => email.to === to) : this.emails;
  }

  close(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }

  private async storeEmail(
    to: string,
    stream: SMTPServerDataStream,
  ): Promise<void> {
    const { subject = '', text = '', html } = await simpleParser(stream);
    const email: Email = {
      id: this.nextId++,
      to,
      subject,
      text,
      html: html || null,
      receivedAt: new Date().toISOString(),
    };
    this.emails = [email, ...this.emails].slice(0, MAX_EMAIL_COUNT);
    this.onEmail?.(email);
  }
}
