import { normalizeEmail } from '@leeside/core/validation';
import { useSession } from '../../hooks/useSession';
import { Button, ErrorNotice, Typography } from '../Common';
import { EmailField } from '../SignIn/EmailField';
import { useAccountForm } from '../SignIn/useAccountForm';

interface CodeRequestFormProps {
    initialEmail: string;
    onRequested: (email: string) => void;
}

export function CodeRequestForm({ initialEmail, onRequested }: CodeRequestFormProps) {
    const { requestRecoveryCode } = useSession();
    const form = useAccountForm({ email: initialEmail }, async ({ email }) => {
        await requestRecoveryCode(email);
        onRequested(normalizeEmail(email));
    });
    return (
        <>
            <Typography variant="modalTitle">Reset your password</Typography>
            <Typography>We’ll e-mail you a code that lets you set a new one.</Typography>
            <EmailField
                control={form.control}
                name="email"
                returnKeyType="send"
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
            <Button title="Send code" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
    );
}
