import type { LimitName } from '@leeside/core/limits';
import type { FeatureKind, StandFields } from '@leeside/core/model';
import type { TimeInterval } from '@leeside/core/time';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PickedPhoto } from '../services/photo/photo-picker.service';

export type MainTabParamList = {
    Properties: undefined;
    Plan: undefined;
    Vault: undefined;
    Settings: undefined;
};

/** What the Map tab frames and describes. */
export type MapFocus = { featureId: string } | { corridorRank: number };

export type PropertyTabParamList = {
    Map: { focus?: MapFocus } | undefined;
    Stands: undefined;
    Assessment: undefined;
    Members: undefined;
};

export type RootStackParamList = {
    SignIn: undefined;
    Register: { email: string };
    Recovery: { email: string };
    Main: NavigatorScreenParams<MainTabParamList> | undefined;
    PropertyEditor: { propertyId?: string } | undefined;
    /** `screen` selects a top tab, which receives `params`. */
    PropertyHome: {
        propertyId: string;
        screen?: keyof PropertyTabParamList;
        params?: PropertyTabParamList['Map'];
    };
    Features: { propertyId: string };
    FeatureEditor: { propertyId: string; featureId?: string; kind?: FeatureKind };
    OfflineMaps: undefined;
    PropertySettings: { propertyId: string };
    MapImport: { propertyId?: string } | undefined;
    MapExport: { propertyId: string };
    StandEditor: { propertyId: string; standId?: string; initialValues?: Partial<StandFields> };
    StandDetail: { standId: string };
    SitEditor: { standId: string; huntId?: string; initialInterval?: TimeInterval };
    WalkIn: { standId: string; interval: TimeInterval };
    /** With `photos`, the editor only checks their years and adds them. */
    BuckEditor: { buckId?: string; photos?: PickedPhoto[] } | undefined;
    /** The timeline opens on `year`, or without one, on the newest year. */
    BuckDetail: { buckId: string; year?: number };
    PhotoViewer: { buckId: string; photoId: string };
    TapeSheet: { buckId: string; year: number; buckYearId?: string };
    AntlerScore: { buckId?: string } | undefined;
    Join: undefined;
    Changes: undefined;
    Paywall: { limit?: LimitName } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    Name
>;

/** The type argument of `useNavigation` in a component that is not itself a screen. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
