import { useForm } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button, ErrorNotice, ModalCard } from '../Common';
import { YearField } from './YearField';

interface YearModalProps {
    title: string;
    initialYear: number;
    /** The modal closes once this settles, or shows why it rejected. */
    onConfirm: (year: number) => void | Promise<void>;
    onClose: () => void;
}

export function YearModal({ title, initialYear, onConfirm, onClose }: YearModalProps) {
    const form = useForm({ defaultValues: { year: String(initialYear) } });
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const submitYear = form.handleSubmit(async ({ year }) => {
        await onConfirm(Number(year));
        onClose();
    });
    return (
        <ModalCard
            title={title}
            onClose={onClose}
            footer={
                <Button
                    title="Use this year"
                    loading={isRunning}
                    onPress={() => runAction(submitYear)}
                />
            }
        >
            <YearField control={form.control} />
            <ErrorNotice message={errorMessage} />
        </ModalCard>
    );
}
