import { MIN_PASSWORD_LENGTH, validateName } from '@leeside/core/validation';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Backdrop } from '../Artwork';
import { Button, ErrorNotice, FormTextField, FrostedLayout, Typography } from '../Common';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { createStyles } from './style';
import { useAccountForm } from './useAccountForm';

export function RegisterScreen({ route }: RootScreenProps<'Register'>) {
    const styles = useStyles(createStyles);
    const { register } = useSession();
    const form = useAccountForm(
        { displayName: '', email: route.params.email, password: '' },
        register
    );
    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            <Typography variant="modalTitle">Create your account</Typography>
            <FormTextField
                control={form.control}
                name="displayName"
                label="Name"
                rules={{ validate: validateName }}
                autoCapitalize="words"
                autoComplete="name"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('email')}
            />
            <EmailField
                control={form.control}
                name="email"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                isNew
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
            <Button
                title="Create account"
                loading={form.isSubmitting}
                onPress={form.submitForm}
                style={styles.submitButton}
            />
        </FrostedLayout>
    );
}
