import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { getErrorMessage } from '../../services/errors';

/** A form that sends one request, and keeps its values and the reason if the request fails. */
export function useAccountForm<Values extends FieldValues>(
    defaultValues: Values & DefaultValues<Values>,
    sendRequest: (values: Values) => Promise<unknown>
) {
    const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm<Values>({
        defaultValues,
    });

    const submitValidValues = handleSubmit(async (values) => {
        try {
            await sendRequest(values);
        } catch (error) {
            setError('root', { message: getErrorMessage(error) });
        }
    });

    return {
        control,
        setFocus,
        getValues,
        isSubmitting: formState.isSubmitting,
        requestError: formState.errors.root?.message,
        submitForm: () => {
            if (!formState.isSubmitting) void submitValidValues();
        },
    };
}
