import { hasPermission } from '@leeside/core/access';
import type { PlanClaim } from '@leeside/core/plan';
import { useState } from 'react';
import { View } from 'react-native';
import { useProperty } from '../../../hooks/useProperty';
import { useStyles } from '../../../theme';
import { Avatar, Button, Card, ErrorNotice, SquareButton, Tag, Typography } from '../../Common';
import { createStyles } from '../style';
import type { Plan } from '../usePlan';
import { useClaimActions } from './useClaimActions';
import { useClaimTime } from './useClaimTime';

const COLLAPSED_ROW_COUNT = 4;

function ClaimRow({ claim, nowMs }: { claim: PlanClaim; nowMs: number }) {
    const styles = useStyles(createStyles);
    const { releaseClaim, errorMessage } = useClaimActions();
    const { stand, hunterName, isOwn, isConfirmed } = claim;
    const role = useProperty(stand.propertyId)?.role;
    const time = useClaimTime(claim, nowMs);
    const title = `${isOwn ? 'You' : hunterName} at ${stand.name}`;
    return (
        <>
            <View style={styles.row}>
                <Avatar name={hunterName} size={40} />
                <View accessible style={styles.claimText}>
                    <Typography variant="label">{title}</Typography>
                    <Typography variant="caption">{time}</Typography>
                    {!isConfirmed && (
                        <Tag tone="warning" icon="cloud-upload-outline" label="Unconfirmed" />
                    )}
                </View>
                {role && hasPermission(role, isOwn ? 'contribute' : 'manage') && (
                    <SquareButton
                        variant="link"
                        icon="close"
                        label={`Release: ${title}, ${time}`}
                        onPress={() => releaseClaim(claim)}
                    />
                )}
            </View>
            <ErrorNotice message={errorMessage} />
        </>
    );
}

/** Lists every member's current and coming claims. Renders nothing when there are none. */
export function ClaimList({ plan: { claims, nowMs } }: { plan: Plan }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const openClaims = claims.filter(({ interval }) => interval.endMs > nowMs);
    if (openClaims.length === 0) return null;

    const visibleClaims = isExpanded ? openClaims : openClaims.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <>
            <Typography variant="sectionTitle">Who sits where</Typography>
            <Card>
                {visibleClaims.map((claim) => (
                    <ClaimRow key={claim.id} claim={claim} nowMs={nowMs} />
                ))}
                {visibleClaims.length < openClaims.length && (
                    <Button
                        variant="link"
                        title={`Show all ${openClaims.length}`}
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </Card>
        </>
    );
}
