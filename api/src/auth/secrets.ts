import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;

export function hashSecret(secret: string): Promise<string> {
    return bcrypt.hash(secret, BCRYPT_COST);
}

/** Takes as long without a `hash` as with one, so timing does not reveal whether one exists. */
export async function verifySecret(secret: string, hash: string | undefined): Promise<boolean> {
    if (hash !== undefined) return bcrypt.compare(secret, hash);
    await hashSecret(secret);
    return false;
}
