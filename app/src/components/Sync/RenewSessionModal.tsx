import { useSession } from '../../hooks/useSession';
import { Button, ErrorNotice, ModalCard, Typography } from '../Common';
import { PasswordField } from '../SignIn/PasswordField';
import { useAccountForm } from '../SignIn/useAccountForm';

/** Signs the same user in again, which keeps their cache and queue. */
export function RenewSessionModal({ onClose }: { onClose: () => void }) {
    const { user, signIn } = useSession();
    const form = useAccountForm({ email: user?.email ?? '', password: '' }, (credentials) =>
        signIn(credentials).then(onClose)
    );
    return (
        <ModalCard
            title="Sign in again"
            onClose={onClose}
            footer={
                <Button title="Sign in" loading={form.isSubmitting} onPress={form.submitForm} />
            }
        >
            <Typography>{user?.email}</Typography>
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                hint="Forgot it? Sign out in Settings and ask for a code. Your changes are kept."
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
        </ModalCard>
    );
}
