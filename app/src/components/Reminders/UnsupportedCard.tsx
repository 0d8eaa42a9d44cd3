import { MenuCard, MenuRow } from '../Common';

export function UnsupportedCard() {
    return (
        <MenuCard>
            <MenuRow
                icon="bell-outline"
                title="Reminders need the phone app"
                subtitle="Open Leeside on your phone to be reminded before a sit."
            />
        </MenuCard>
    );
}
