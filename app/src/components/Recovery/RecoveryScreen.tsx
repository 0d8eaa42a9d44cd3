import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { Backdrop } from '../Artwork';
import { FrostedLayout } from '../Common';
import { CodeRequestForm } from './CodeRequestForm';
import { NewPasswordForm } from './NewPasswordForm';

export function RecoveryScreen({ route }: RootScreenProps<'Recovery'>) {
    const [requestedEmail, setRequestedEmail] = useState<string>();
    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            {requestedEmail === undefined ? (
                <CodeRequestForm
                    initialEmail={route.params.email}
                    onRequested={setRequestedEmail}
                />
            ) : (
                <NewPasswordForm email={requestedEmail} />
            )}
        </FrostedLayout>
    );
}
