import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Backdrop } from '../Artwork';
import { Button, FrostedLayout, Notice, Typography } from '../Common';
import { Brand } from './Brand';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { createStyles } from './style';
import { useAccountForm } from './useAccountForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
    const styles = useStyles(createStyles);
    const { signIn } = useSession();
    const form = useAccountForm({ email: '', password: '' }, signIn);
    return (
        <FrostedLayout backdrop={<Backdrop />} header={<Brand />}>
            <Typography variant="modalTitle">Sign in</Typography>
            <EmailField
                control={form.control}
                name="email"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                rules={{ required: 'Enter your password.' }}
                autoComplete="current-password"
                onSubmitEditing={form.submitForm}
            />
            {form.requestError ? <Notice tone="error" message={form.requestError} /> : null}
            <Button
                title="Sign in"
                loading={form.isSubmitting}
                onPress={form.submitForm}
                style={styles.submitButton}
            />
            <Button
                variant="link"
                title="Create an account"
                onPress={() => navigation.navigate('Register', { email: form.getValues('email') })}
                style={styles.linkButton}
            />
        </FrostedLayout>
    );
}
