import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Backdrop } from '../Artwork';
import { Button, ErrorNotice, FrostedLayout, Touchable, Typography } from '../Common';
import { Brand } from './Brand';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { createStyles } from './style';
import { useAccountForm } from './useAccountForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
    const styles = useStyles(createStyles);
    const { signIn } = useSession();
    const form = useAccountForm({ email: '', password: '' }, signIn);
    const openForm = (name: 'Register' | 'Recovery') =>
        navigation.navigate(name, { email: form.getValues('email') });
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
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
            <Button
                title="Sign in"
                loading={form.isSubmitting}
                onPress={form.submitForm}
                style={styles.submitButton}
            />
            <View style={styles.links}>
                <Touchable onPress={() => openForm('Register')} style={styles.link}>
                    <Typography variant="chip" color="heading">
                        Create an account
                    </Typography>
                </Touchable>
                <Touchable onPress={() => openForm('Recovery')} style={styles.link}>
                    <Typography variant="chip" color="heading">
                        Forgot password?
                    </Typography>
                </Touchable>
            </View>
        </FrostedLayout>
    );
}
