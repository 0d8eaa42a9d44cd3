import Joi from 'joi';

export const MAIL_SETTINGS_SCHEMA = Joi.object<{ SMTP_URL?: string; MAIL_FROM?: string }>({
    SMTP_URL: Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
    MAIL_FROM: Joi.string(),
}).with('SMTP_URL', 'MAIL_FROM');
