import type { Bounds } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { type ReactNode, type RefObject, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING, useStyles } from '../../theme';
import { CompactText, FloatingHeader, KeyboardAvoider, SquareButton, Typography } from '../Common';
import { BaseMapButton, MapCanvas, type MapHandle, type MapViewport } from '../Map';
import { EditableShape, listHandleIndexes } from './EditableShape';
import { createStyles } from './style';
import type { ShapeEditor } from './useShapeEditor';

/** Below this zoom a finger covers miles, so a tap zooms in and adds no vertex. */
export const MIN_DRAWING_ZOOM = 9;
const TAP_ZOOM_STEP = 3;

interface ShapeEditorLayoutProps {
    editor: ShapeEditor;
    color: string;
    initialBounds: Bounds;
    mapRef: RefObject<MapHandle | null>;
    onViewportChange?: (viewport: MapViewport) => void;
    /** Layers and markers drawn with the shape. */
    mapContent?: ReactNode;
    /** Square buttons, displayed before Undo. */
    actions?: ReactNode;
    /** The content of the card below the map. */
    children: ReactNode;
}

/** A full map on which the user draws one shape, above a card for its other fields. */
export function ShapeEditorLayout({
    editor,
    color,
    initialBounds,
    mapRef,
    onViewportChange,
    mapContent,
    actions,
    children,
}: ShapeEditorLayoutProps) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const [viewport, setViewport] = useState<MapViewport>();
    const handleIndexes = listHandleIndexes(editor.vertices, viewport?.bounds ?? initialBounds);

    function handleMapPress(location: LatLon) {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        else if (viewport && viewport.zoom < MIN_DRAWING_ZOOM) {
            mapRef.current?.flyTo(location, viewport.zoom + TAP_ZOOM_STEP);
        } else editor.addVertex(location);
    }

    function handleViewportChange(nextViewport: MapViewport) {
        setViewport(nextViewport);
        onViewportChange?.(nextViewport);
    }

    return (
        <KeyboardAvoider hasBottomInset style={styles.page}>
            <MapCanvas
                ref={mapRef}
                initialBounds={initialBounds}
                padding={{ top: insets.top + SIZE.squareButton + SPACING.md, bottom: SPACING.md }}
                onPress={handleMapPress}
                onViewportChange={handleViewportChange}
                style={styles.map}
            >
                {mapContent}
                <EditableShape editor={editor} color={color} handleIndexes={handleIndexes ?? []} />
            </MapCanvas>
            <FloatingHeader
                actions={
                    <>
                        {editor.selectedIndex === null ? (
                            <BaseMapButton />
                        ) : (
                            <SquareButton
                                icon="trash-can-outline"
                                label={editor.isClosed ? 'Remove corner' : 'Remove point'}
                                variant="danger"
                                onPress={editor.removeSelectedVertex}
                            />
                        )}
                        {actions}
                        {editor.canUndo && (
                            <SquareButton icon="undo" label="Undo" onPress={editor.undoChange} />
                        )}
                    </>
                }
            />
            <View style={[styles.card, { paddingBottom: insets.bottom }]}>
                <ScrollView
                    contentContainerStyle={styles.cardContent}
                    keyboardShouldPersistTaps="handled"
                >
                    <CompactText>
                        {!handleIndexes && (
                            <Typography variant="caption">
                                Zoom in to drag or remove a point.
                            </Typography>
                        )}
                        {children}
                    </CompactText>
                </ScrollView>
            </View>
        </KeyboardAvoider>
    );
}
