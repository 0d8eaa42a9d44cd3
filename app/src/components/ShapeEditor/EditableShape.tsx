import { type Bounds, createPolygon, toLatLon, toPosition } from '@leeside/core/geo';
import type { Position } from '@leeside/core/model';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { CasedLine, type LayerStyle, MapMarker, ShapeLayer } from '../Map';
import { createStyles } from './style';
import type { ShapeEditor } from './useShapeEditor';

/** More handles than this overlap on a phone, so they appear once the user zooms in. */
const MAX_HANDLE_COUNT = 60;

interface EditableShapeProps {
    editor: ShapeEditor;
    color: string;
    /** The indexes of the vertices that get a drag handle. */
    handleIndexes: number[];
}

/** Lists the vertices inside `bounds`, or returns null when there are too many to show handles. */
export function listHandleIndexes(vertices: Position[], bounds: Bounds): number[] | null {
    const indexes = vertices.flatMap(([lon, lat], index) =>
        lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north
            ? [index]
            : []
    );
    return indexes.length <= MAX_HANDLE_COUNT ? indexes : null;
}

export function EditableShape({ editor, color, handleIndexes }: EditableShapeProps) {
    const styles = useStyles(createStyles);
    const { vertices, isClosed, selectedIndex } = editor;
    const [drag, setDrag] = useState<{ index: number; position: Position } | null>(null);

    const { polygon, outline } = useMemo(() => {
        const positions = vertices.map((vertex, index) =>
            index === drag?.index ? drag.position : vertex
        );
        const area = isClosed && positions.length >= 3 ? createPolygon(positions) : undefined;
        // Drawn as a line, because the map drops a polygon whose crossed halves cancel out.
        const coordinates = area?.coordinates[0] ?? positions;
        return { polygon: area, outline: { type: 'LineString' as const, coordinates } };
    }, [vertices, isClosed, drag]);
    const fillLayers = useMemo(
        (): LayerStyle[] => [
            { type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.16 } },
        ],
        [color]
    );

    return (
        <>
            {polygon && <ShapeLayer shape={polygon} layers={fillLayers} level="areas" />}
            {vertices.length >= 2 && <CasedLine shape={outline} color={color} />}
            {handleIndexes.map((index) => (
                <MapMarker
                    key={index}
                    location={toLatLon(vertices[index])}
                    accessibilityLabel={`${isClosed ? 'Corner' : 'Point'} ${index + 1}`}
                    onPress={() => editor.toggleSelection(index)}
                    onDrag={(location) => setDrag({ index, position: toPosition(location) })}
                    onDragEnd={(location) => {
                        setDrag(null);
                        editor.moveVertex(index, location);
                    }}
                >
                    <View
                        style={[styles.handle, index === selectedIndex && styles.selectedHandle]}
                    />
                </MapMarker>
            ))}
        </>
    );
}
