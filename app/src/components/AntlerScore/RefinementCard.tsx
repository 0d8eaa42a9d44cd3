import { RACK_TRAITS, type RackTrait, type TraitAnswers } from '@leeside/core/antler';
import { Card, ChipGroup, Typography } from '../Common';

/** Each list of answers names the intervals between that trait's `ANSWER_THRESHOLDS`. */
const QUESTIONS: Record<RackTrait, { label: string; answers: string[] }> = {
    pointsPerSide: {
        label: 'Points a side, with the beam tip',
        answers: ['1', '2', '3', '4', '5', '6+'],
    },
    insideSpread: {
        label: 'Spread against the ear tips',
        answers: ['Well inside', 'Just inside', 'Even', 'Just outside', 'Well outside'],
    },
    longestTine: {
        label: 'Longest tine against an ear',
        answers: ['Half or less', 'About equal', 'Half again', 'Double'],
    },
};

interface RefinementCardProps {
    answers: TraitAnswers;
    onChange: (answers: TraitAnswers) => void;
}

export function RefinementCard({ answers, onChange }: RefinementCardProps) {
    function toggleAnswer(trait: RackTrait, answer: number) {
        const { [trait]: previousAnswer, ...otherAnswers } = answers;
        onChange(answer === previousAnswer ? otherAnswers : { ...answers, [trait]: answer });
    }

    return (
        <Card title="Refine it">
            <Typography color="caption">
                Answer only what you can see. Tap an answer again to clear it.
            </Typography>
            {RACK_TRAITS.map((trait) => (
                <ChipGroup
                    key={trait}
                    label={QUESTIONS[trait].label}
                    options={QUESTIONS[trait].answers.map((label, value) => ({ label, value }))}
                    value={answers[trait]}
                    onChange={(answer) => toggleAnswer(trait, answer)}
                />
            ))}
        </Card>
    );
}
