import { MAX_NAME_LENGTH } from '../../validation';
import { findText, type SourceFeature } from '../formats/source-feature';

const NAME_KEYS = ['name', 'title', 'label'];
const ICON_KEYS = [
    'icon',
    'sym',
    'marker-symbol',
    'symbol',
    'styleUrl',
    'type',
    'category',
    'kind',
];
const NOTE_KEYS = ['desc', 'description', 'notes', 'cmt'];
const MAX_LABEL_LENGTH = 300;

/** What a feature says about itself, each as lower-case words between single spaces. */
export interface Labels {
    icon: string;
    name: string;
    folder: string;
    notes: string;
}

function toWords(text = ''): string {
    return text
        .slice(0, MAX_LABEL_LENGTH)
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .toLowerCase()
        .replace(/[^a-z]+/g, ' ');
}

export function readLabels({ properties, folderName }: SourceFeature): Labels {
    // An icon can be a URL, of which only the file name describes it.
    const icons = ICON_KEYS.map((key) => findText(properties, [key])?.split('/').pop());
    return {
        icon: toWords(icons.join(' ')),
        name: toWords(findText(properties, NAME_KEYS)),
        folder: toWords(folderName),
        notes: toWords(findText(properties, NOTE_KEYS)),
    };
}

/** Returns the feature's name on one line, or an empty string. */
export function readName({ properties }: SourceFeature): string {
    return (findText(properties, NAME_KEYS) ?? '')
        .slice(0, MAX_LABEL_LENGTH)
        .split(/[\p{Cc}\p{Cs}]/u)
        .map((part) => part.trim())
        .filter(Boolean)
        .join(' ');
}

/** Shortens `name` so that it passes `validateName` with `suffix` appended. */
export function fitName(name: string, suffix = ''): string {
    const characters = [...name];
    const maxLength = MAX_NAME_LENGTH - suffix.length;
    if (characters.length <= maxLength) return name + suffix;
    return `${characters.slice(0, maxLength - 1).join('')}…${suffix}`;
}
