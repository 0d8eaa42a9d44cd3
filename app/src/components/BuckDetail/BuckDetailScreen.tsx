import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { DetailLayout, MissingRecordScreen, SquareButton } from '../Common';
import { useCurrentYear, useTimeline } from '../Vault';
import { BuckActions } from './BuckActions';
import { CoverButton, CoverPicture } from './CoverPicture';
import { GrowthCard } from './GrowthCard';
import { IdentityCard } from './IdentityCard';
import { YearCard } from './YearCard';

export function BuckDetailScreen({ route, navigation }: RootScreenProps<'BuckDetail'>) {
    const { buckId, year } = route.params;
    const buck = useRecord('bucks', buckId);
    const timeline = useTimeline(buckId);
    const currentYear = useCurrentYear();
    if (!buck) return <MissingRecordScreen noun="buck" />;

    const emptyYear = { year: currentYear, records: [], photos: [], scores: [] };
    const selectedYear = timeline.find((item) => item.year === year) ?? timeline.at(0) ?? emptyYear;
    const coverId = [selectedYear, ...timeline].flatMap((item) => item.photos).at(0)?.id;

    const selectYear = (nextYear: number) => navigation.setParams({ year: nextYear });
    const openPhoto = (photoId: string) => navigation.navigate('PhotoViewer', { buckId, photoId });
    const editBuck = () => navigation.navigate('BuckEditor', { buckId });

    return (
        <DetailLayout
            picture={<CoverPicture photoId={coverId} />}
            actions={<SquareButton icon="pencil-outline" label="Edit buck" onPress={editBuck} />}
            footer={<BuckActions buckId={buckId} />}
        >
            {coverId && <CoverButton onPress={() => openPhoto(coverId)} />}
            <IdentityCard buck={buck} timeline={timeline} />
            {timeline.length > 0 && (
                <GrowthCard
                    timeline={timeline}
                    selectedYear={selectedYear.year}
                    onSelect={selectYear}
                />
            )}
            <YearCard
                key={selectedYear.year}
                buck={buck}
                year={selectedYear}
                onOpenPhoto={openPhoto}
            />
        </DetailLayout>
    );
}
