import type { UnitSystem } from '@leeside/core/model';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { ErrorNotice, MenuCard, MenuRow } from '../Common';

const UNIT_OPTIONS: readonly { value: UnitSystem; title: string; examples: string }[] = [
    { value: 'imperial', title: 'Imperial', examples: 'Acres, yards, mph, °F' },
    { value: 'metric', title: 'Metric', examples: 'Hectares, meters, km/h, °C' },
];

export function UnitsCard() {
    const { units, setUnits } = usePreferences();
    const { runAction, errorMessage } = useAsyncAction();
    return (
        <>
            <MenuCard role="radiogroup" aria-label="Units">
                {UNIT_OPTIONS.map(({ value, title, examples }) => (
                    <MenuRow
                        key={value}
                        title={title}
                        subtitle={examples}
                        selected={value === units}
                        onPress={() => runAction(() => setUnits(value))}
                    />
                ))}
            </MenuCard>
            <ErrorNotice message={errorMessage} />
        </>
    );
}
