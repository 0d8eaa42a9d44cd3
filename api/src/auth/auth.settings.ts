import Joi from 'joi';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;
const SECRET_REQUIREMENT =
    `"JWT_SECRET" must be set to a random value of at least ${MIN_SECRET_LENGTH} characters, ` +
    'such as the output of `openssl rand -hex 32`';

export const AUTH_SETTINGS_SCHEMA = Joi.object<{ JWT_SECRET: string }>({
    JWT_SECRET: Joi.string()
        .required()
        .custom((secret: string, helpers) => {
            const isStrong =
                secret.length >= MIN_SECRET_LENGTH &&
                new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT;
            return isStrong ? secret : helpers.error('any.invalid');
        })
        .messages({ '*': SECRET_REQUIREMENT }),
});
