import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport, type Transporter } from 'nodemailer';
import { readSettings } from '../settings/read-settings';
import { MAIL_SETTINGS_SCHEMA } from './mail.settings';

const SMTP_TIMEOUT_MS = 15_000;

export interface MailMessage {
    to: string;
    subject: string;
    text: string;
}

@Injectable()
export class MailService {
    private readonly transporter?: Transporter;

    constructor(config: ConfigService) {
        const { SMTP_URL, MAIL_FROM } = readSettings(config, MAIL_SETTINGS_SCHEMA);
        if (SMTP_URL === undefined) return;
        this.transporter = createTransport(
            {
                url: SMTP_URL,
                connectionTimeout: SMTP_TIMEOUT_MS,
                greetingTimeout: SMTP_TIMEOUT_MS,
                socketTimeout: SMTP_TIMEOUT_MS,
            },
            { from: MAIL_FROM }
        );
    }

    get isConfigured(): boolean {
        return this.transporter !== undefined;
    }

    async sendMessage(message: MailMessage): Promise<void> {
        if (!this.transporter) throw new Error('Cannot send mail: SMTP_URL is not set.');
        await this.transporter.sendMail(message);
    }
}
