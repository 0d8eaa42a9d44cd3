import type { UnitSystem } from '@leeside/core/model';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { Card, MenuRow, Notice } from '../Common';
import { createStyles } from './style';

const UNIT_OPTIONS: readonly { value: UnitSystem; title: string; examples: string }[] = [
    { value: 'imperial', title: 'Imperial', examples: 'Acres, yards, mph, °F' },
    { value: 'metric', title: 'Metric', examples: 'Hectares, meters, km/h, °C' },
];

export function UnitsCard() {
    const styles = useStyles(createStyles);
    const { units, setUnits } = usePreferences();
    const { runAction, errorMessage } = useAsyncAction();
    return (
        <>
            <Card role="radiogroup" aria-label="Units" style={styles.menu}>
                {UNIT_OPTIONS.map(({ value, title, examples }) => (
                    <MenuRow
                        key={value}
                        title={title}
                        subtitle={examples}
                        selected={value === units}
                        onPress={() => runAction(() => setUnits(value))}
                    />
                ))}
            </Card>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        </>
    );
}
