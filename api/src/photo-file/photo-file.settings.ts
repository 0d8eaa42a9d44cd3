import Joi from 'joi';

export const PHOTO_FILE_SETTINGS_SCHEMA = Joi.object<{ PHOTO_DIR: string }>({
    PHOTO_DIR: Joi.string().default('.data/photos'),
});
