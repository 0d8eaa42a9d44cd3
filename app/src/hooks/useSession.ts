import { useAppSelector } from './useAppSelector';
import { useSessionContext } from './useSessionContext';

/** `user` is null unless `status` is `signedIn`. An expired token leaves the status `signedIn`. */
export function useSession() {
    const { status, auth } = useSessionContext();
    const user = useAppSelector((state) => state.records.view?.user ?? null);
    const { signIn, register, signOut, requestRecoveryCode, recoverAccount, deleteAccount } = auth;
    return {
        status,
        user,
        signIn,
        register,
        signOut,
        requestRecoveryCode,
        recoverAccount,
        deleteAccount,
    };
}
