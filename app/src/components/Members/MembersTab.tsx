import type { Membership, Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { memo } from 'react';
import { useMemberships } from '../../hooks/useMemberships';
import { MenuCard, Notice, Screen, SectionTitle, Typography } from '../Common';
import { InviteCard } from './InviteCard';
import { LeaveCard } from './LeaveCard';
import { MemberRow } from './MemberRow';

function compareMembers(first: Membership, second: Membership): number {
    return (
        Number(second.role === 'owner') - Number(first.role === 'owner') ||
        first.displayName.localeCompare(second.displayName)
    );
}

export const MembersTab = memo(function MembersTab({ property }: { property: Property }) {
    const members = [...useMemberships(property.id)].sort(compareMembers);
    const { role, inviteCode } = property;
    return (
        <Screen>
            {inviteCode ? <InviteCard property={property} inviteCode={inviteCode} /> : null}
            {role === 'owner' && !inviteCode && (
                <Notice
                    tone="info"
                    icon="cloud-upload-outline"
                    message="You get an invite code once this property reaches the server."
                />
            )}
            <SectionTitle>{formatCount(members.length, 'hunter')}</SectionTitle>
            <MenuCard>
                {members.map((member) => (
                    <MemberRow key={member.userId} property={property} member={member} />
                ))}
            </MenuCard>
            <Typography variant="caption">
                Members see everything, log sits, run scouting and draw trails and zones. Only the
                owner changes stands and invites people.
            </Typography>
            {role === 'member' && <LeaveCard property={property} />}
        </Screen>
    );
});
