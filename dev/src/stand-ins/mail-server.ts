import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../network';

export interface MailMessage {
    to: string[];
    subject: string;
    text: string;
}

export interface MailServer {
    /** The API settings that send mail here. */
    environment: Record<string, string>;
    /** Returns the messages received for `recipient`, oldest first. */
    listMessages(recipient: string): MailMessage[];
    close(): Promise<void>;
}

export function printMailMessage({ to, subject, text }: MailMessage): void {
    console.log(`\nMail to ${to.join(', ')}\nSubject: ${subject}\n\n${text}`);
}

/** Starts an SMTP server on a free loopback port. It keeps every message and relays none. */
export async function startMailServer(
    onMessage?: (message: MailMessage) => void
): Promise<MailServer> {
    const messages: MailMessage[] = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, { envelope }, callback) {
            simpleParser(stream).then(({ subject = '', text = '' }) => {
                const message = {
                    to: envelope.rcptTo.map(({ address }) => address),
                    subject,
                    text,
                };
                messages.push(message);
                onMessage?.(message);
                callback();
            }, callback);
        },
    });
    smtpServer.on('error', (error) => console.error(`SMTP stand-in: ${error.message}`));
    const listener = smtpServer.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    const { port } = listener.address() as AddressInfo;
    return {
        environment: {
            SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
            MAIL_FROM: 'leeside@example.com',
        },
        listMessages: (recipient) => messages.filter(({ to }) => to.includes(recipient)),
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
