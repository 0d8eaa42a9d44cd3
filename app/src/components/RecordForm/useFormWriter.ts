import { useNavigation } from '@react-navigation/native';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../services/errors';
import { useDiscardGuard } from '../Common';

/** Guards the unsaved input of `form` until a write succeeds. A failed write is its root error. */
export function useFormWriter<Values extends FieldValues>(form: UseFormReturn<Values>) {
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });
    const { allowLeaving } = useDiscardGuard(isDirty);

    async function writeAndLeave(write: Promise<unknown>, leaveScreen = () => navigation.goBack()) {
        try {
            await write;
        } catch (error) {
            form.setError('root', { message: getErrorMessage(error) });
            return;
        }
        allowLeaving();
        leaveScreen();
    }

    return { writeAndLeave, allowLeaving };
}
