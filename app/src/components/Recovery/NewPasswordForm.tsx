import { MIN_PASSWORD_LENGTH, RECOVERY_CODE_LIFETIME_MINUTES } from '@leeside/core/validation';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { useStyles } from '../../theme';
import { Button, ErrorNotice, Notice, Typography } from '../Common';
import { CodeField } from '../SignIn/CodeField';
import { PasswordField } from '../SignIn/PasswordField';
import { createStyles } from '../SignIn/style';
import { useAccountForm } from '../SignIn/useAccountForm';

export function NewPasswordForm({ email }: { email: string }) {
    const styles = useStyles(createStyles);
    const { recoverAccount, requestRecoveryCode } = useSession();
    const form = useAccountForm({ code: '', password: '' }, (values) =>
        recoverAccount({ ...values, email })
    );
    const resend = useAsyncAction();
    const [wasResent, setWasResent] = useState(false);

    async function resendCode(): Promise<void> {
        setWasResent(false);
        await requestRecoveryCode(email);
        setWasResent(true);
    }

    return (
        <>
            <Typography variant="modalTitle">Check your e-mail</Typography>
            <Typography>
                If {email} has an account, a code is on its way. It works for{' '}
                {RECOVERY_CODE_LIFETIME_MINUTES} minutes.
            </Typography>
            <CodeField
                control={form.control}
                name="code"
                label="Code"
                autoComplete="one-time-code"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="New password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters. Other phones get signed out.`}
                isNew
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
            <Button
                title="Save and sign in"
                loading={form.isSubmitting}
                onPress={form.submitForm}
                style={styles.submitButton}
            />
            {wasResent && <Notice tone="info" message="Sent again. Only the newest code works." />}
            <ErrorNotice message={resend.errorMessage} />
            <Button
                variant="link"
                title="Send a new code"
                loading={resend.isRunning}
                onPress={() => resend.runAction(resendCode)}
                style={styles.linkButton}
            />
        </>
    );
}
