import { useForm } from 'react-hook-form';
import { useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errors';
import { Button, FormTextField, ModalCard, Notice, Typography } from '../Common';

/** Signs the same user in again, which keeps their cache and queue. */
export function RenewSessionModal({ onClose }: { onClose: () => void }) {
    const { user, signIn } = useSession();
    const { control, handleSubmit, setError, formState } = useForm({
        defaultValues: { email: user?.email ?? '', password: '' },
    });
    const { errors, isSubmitting } = formState;
    const submitForm = handleSubmit((credentials) =>
        signIn(credentials).then(onClose, (error: unknown) =>
            setError('root', { message: getErrorMessage(error) })
        )
    );
    return (
        <ModalCard
            title="Sign in again"
            onClose={onClose}
            footer={
                <Button title="Sign in" loading={isSubmitting} onPress={() => void submitForm()} />
            }
        >
            <Typography>{user?.email}</Typography>
            <FormTextField
                control={control}
                name="password"
                rules={{ required: 'Enter your password.' }}
                label="Password"
                hint="Forgot it? Sign out in Settings and ask for a code. Your changes are kept."
                secureTextEntry
                autoCapitalize="none"
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={() => void submitForm()}
            />
            {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
        </ModalCard>
    );
}
