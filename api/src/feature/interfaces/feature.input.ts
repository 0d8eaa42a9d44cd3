import {
    FEATURE_KINDS,
    type FeatureFields,
    type FeatureKind,
    type LineString,
    type Polygon,
} from '@leeside/core/model';
import { type FieldRule, validateName } from '@leeside/core/validation';
import { ChoiceField, GeometryField, IdField, TextField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

const validateGeometryPresence: FieldRule = (value) =>
    value ? undefined : 'Draw the trail or zone on the map.';

export class FeatureInput implements FeatureFields {
    @IdField('property')
    propertyId!: string;

    @ChoiceField('kind', FEATURE_KINDS)
    kind!: FeatureKind;

    @TextField(validateName)
    name!: string;

    /** The service checks the shape, because its rules depend on a kind that a PUT may omit. */
    @GeometryField(validateGeometryPresence)
    geometry!: LineString | Polygon;
}

export class CreateFeatureInput extends CreateInputType(FeatureInput) {}

export class UpdateFeatureInput extends UpdateInputType(FeatureInput) {}
