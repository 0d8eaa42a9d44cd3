import { findInsertionIndex, toPosition } from '@leeside/core/geo';
import type { LatLon, Position } from '@leeside/core/model';
import { useState } from 'react';

interface ShapeEditorOptions {
    vertices: Position[];
    onChange: (vertices: Position[]) => void;
    /** True for a polygon, false for a line. */
    isClosed: boolean;
    /** Where a tap adds its vertex: `end` suits a new shape, and `nearestEdge` a saved one. */
    insertAt: 'end' | 'nearestEdge';
}

export interface ShapeEditor extends Pick<ShapeEditorOptions, 'vertices' | 'isClosed'> {
    selectedIndex: number | null;
    canUndo: boolean;
    addVertex: (location: LatLon) => void;
    moveVertex: (index: number, location: LatLon) => void;
    toggleSelection: (index: number) => void;
    removeSelectedVertex: () => void;
    undoChange: () => void;
}

/** Edits a list of vertices that the caller holds, and keeps the selection and the undo history. */
export function useShapeEditor({
    vertices,
    onChange,
    isClosed,
    insertAt,
}: ShapeEditorOptions): ShapeEditor {
    const [history, setHistory] = useState<Position[][]>([]);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

    function applyChange(nextVertices: Position[]) {
        setHistory([...history, vertices]);
        setSelectedIndex(null);
        onChange(nextVertices);
    }

    function addVertex(location: LatLon) {
        const position = toPosition(location);
        const index =
            insertAt === 'end' ? vertices.length : findInsertionIndex(vertices, position, isClosed);
        applyChange([...vertices.slice(0, index), position, ...vertices.slice(index)]);
    }

    function moveVertex(movedIndex: number, location: LatLon) {
        applyChange(
            vertices.map((vertex, index) => (index === movedIndex ? toPosition(location) : vertex))
        );
    }

    function undoChange() {
        setHistory(history.slice(0, -1));
        setSelectedIndex(null);
        onChange(history.at(-1) ?? vertices);
    }

    return {
        vertices,
        isClosed,
        selectedIndex,
        canUndo: history.length > 0,
        addVertex,
        moveVertex,
        toggleSelection: (index) => setSelectedIndex(index === selectedIndex ? null : index),
        removeSelectedVertex: () =>
            applyChange(vertices.filter((_, index) => index !== selectedIndex)),
        undoChange,
    };
}
