import type { Role } from '../model';

/**
 * - `read`: see the property and everything on it.
 * - `contribute`: log sits, start runs, add trails and zones, and change one's own.
 * - `manage`: change the property, its stands, its members, and what other people added.
 */
export type Permission = 'read' | 'contribute' | 'manage';

const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
    owner: ['read', 'contribute', 'manage'],
    member: ['read', 'contribute'],
};

export function hasPermission(role: Role, permission: Permission): boolean {
    return ROLE_PERMISSIONS[role].includes(permission);
}

/** Returns the permission that `userId` needs to change a record that `authorId` added. */
export function getEditPermission(userId: string, authorId: string | null): Permission {
    return userId === authorId ? 'contribute' : 'manage';
}
