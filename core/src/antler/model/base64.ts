/** A global in Hermes, browsers and Node, which the ES2022 library does not declare. */
declare function atob(base64: string): string;

export function decodeBase64(base64: string): Uint8Array {
    const binaryText = atob(base64);
    const bytes = new Uint8Array(binaryText.length);
    for (let index = 0; index < bytes.length; index++) {
        bytes[index] = binaryText.charCodeAt(index);
    }
    return bytes;
}
