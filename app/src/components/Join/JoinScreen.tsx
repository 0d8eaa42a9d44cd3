import { useServerActions } from '../../hooks/useServerActions';
import type { RootScreenProps } from '../../navigation/routes';
import { Backdrop } from '../Artwork';
import { Button, ErrorNotice, FrostedLayout, Typography } from '../Common';
import { CodeField } from '../SignIn/CodeField';
import { useAccountForm } from '../SignIn/useAccountForm';

export function JoinScreen({ navigation }: RootScreenProps<'Join'>) {
    const { joinProperty } = useServerActions();
    const form = useAccountForm({ code: '' }, async ({ code }) => {
        const property = await joinProperty(code);
        if (navigation.isFocused()) navigation.replace('PropertyHome', { propertyId: property.id });
    });
    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            <Typography variant="modalTitle">Join a property</Typography>
            <Typography>
                Ask the owner for the code on their Members tab. Joining is free on any plan.
            </Typography>
            <CodeField
                control={form.control}
                name="code"
                label="Invite code"
                autoFocus
                autoComplete="off"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice message={form.requestError} />
            <Button title="Join property" loading={form.isSubmitting} onPress={form.submitForm} />
        </FrostedLayout>
    );
}
