import { DOMImplementation } from '@xmldom/xmldom';
import { parser as createParser, type Tag } from 'sax';
import { MapFileError, MAX_NESTING_DEPTH, REFUSALS } from '../errors';
import type { Task } from '../task';

const CHARACTERS_PER_STEP = 4096;

export interface XmlElement {
    /** The name without its prefix. Exporters disagree on namespaces, so they are ignored. */
    localName: string;
    attributes: Partial<Record<string, string>>;
    children: XmlElement[];
    text: string;
}

export function createElement(localName: string, children: XmlElement[] = []): XmlElement {
    return { localName, attributes: {}, children, text: '' };
}

export function findChildren(element: XmlElement, localName: string): XmlElement[] {
    return element.children.filter((child) => child.localName === localName);
}

/**
 * Returns the root element, whose name must be one of `rootNames`. The parser is sax, because
 * xmldom's cannot pause and accepts a document that is cut short.
 */
export function* parseXml(text: string, rootNames: readonly string[]): Task<XmlElement> {
    const document = createElement('#document');
    const ancestors: XmlElement[] = [];
    let current = document;

    const parser = createParser(true);
    parser.onopentag = (tag) => {
        const { name, attributes } = tag as Tag;
        const localName = name.slice(name.indexOf(':') + 1);
        if (current === document) assertRoot(localName);
        if (ancestors.length >= MAX_NESTING_DEPTH) throw new MapFileError(REFUSALS.tooDeep);
        const element: XmlElement = { localName, attributes, children: [], text: '' };
        current.children.push(element);
        ancestors.push(current);
        current = element;
    };
    parser.onclosetag = () => {
        current = ancestors.pop() ?? document;
    };
    parser.ontext = parser.oncdata = (content) => {
        if (current.children.length === 0) current.text += content;
    };
    parser.onerror = (cause) => {
        // An unescaped ampersand, as in "Oak & Pine", is common, and sax keeps it as text.
        if (cause.message.includes('entity')) parser.resume();
        else throw new MapFileError(REFUSALS.damagedXml(parser.line + 1), { cause });
    };

    function assertRoot(localName: string) {
        if (!rootNames.includes(localName)) {
            throw new MapFileError(REFUSALS.unknownFormat(`<${localName}>`));
        }
        // sax accepts a second root element, whose shapes would be lost without notice.
        if (document.children.length > 0) {
            throw new MapFileError(REFUSALS.damagedXml(parser.line + 1));
        }
    }

    for (let offset = 0; offset < text.length; offset += CHARACTERS_PER_STEP) {
        parser.write(text.slice(offset, offset + CHARACTERS_PER_STEP));
        yield offset / text.length;
    }
    const root = document.children.at(0);
    if (!root || current !== document) throw new MapFileError(REFUSALS.truncatedXml);
    return root;
}

/** Builds the DOM document that togeojson reads and that xmldom serializes. */
export function toDomDocument(root: XmlElement): Document {
    const document = new DOMImplementation().createDocument(null, null);

    function toDomElement({ localName, attributes, children, text }: XmlElement): Element {
        const element = document.createElement(localName);
        for (const [name, value = ''] of Object.entries(attributes)) {
            element.setAttribute(name, value);
        }
        if (text !== '') element.appendChild(document.createTextNode(text));
        for (const child of children) element.appendChild(toDomElement(child));
        return element;
    }

    document.appendChild(toDomElement(root));
    return document;
}
