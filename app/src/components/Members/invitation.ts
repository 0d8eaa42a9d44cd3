import { formatCode } from '@leeside/core/validation';
import type { SharedFile } from '../../services/shared-file';

/** The invitation names no location, since it may be forwarded. */
export function createInvitation(propertyName: string, inviteCode: string): SharedFile {
    return {
        // With the code in its name, the file need not be opened.
        fileName: `Leeside invite ${formatCode(inviteCode)}.txt`,
        mimeType: 'text/plain',
        text:
            `Hunt ${propertyName} with me on Leeside.\n` +
            `Open Leeside, tap "Join with code" and enter ${formatCode(inviteCode)}.\n`,
    };
}
