import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { AverageOptions } from '../../domain/averages';
import {
  createSimulatorRows,
  evaluateSimulation,
  isValueEdited,
  isWeightEdited,
  type SimulatorRow,
} from '../../domain/grades/simulator';
import type { Grade } from '../../domain/model';

export type RowTexts = Partial<Pick<SimulatorRow, 'valueText' | 'weightText'>>;

const ADDED_ROW = { valueText: '5', weightText: '1', original: null };

/** An editable copy of `grades`. It follows a sync until the first edit, and is never stored. */
export function useSimulator(grades: readonly Grade[], options: AverageOptions) {
  const originalRows = useMemo(() => createSimulatorRows(grades, options), [grades, options]);
  const [editedRows, setEditedRows] = useState<SimulatorRow[] | null>(null);
  const rows = editedRows ?? originalRows;

  const editRow = useCallback(
    (rowId: string, texts: RowTexts) =>
      setEditedRows((previousRows) =>
        (previousRows ?? originalRows).map((row) =>
          row.id === rowId ? { ...row, ...texts } : row,
        ),
      ),
    [originalRows],
  );

  const removeRow = useCallback(
    (rowId: string) =>
      setEditedRows((previousRows) =>
        (previousRows ?? originalRows).filter(({ id }) => id !== rowId),
      ),
    [originalRows],
  );

  /** Returns the id of the new row. */
  function addRow(): string {
    const id = nanoid();
    setEditedRows([...rows, { ...ADDED_ROW, id }]);
    return id;
  }

  return {
    rows,
    simulation: evaluateSimulation(rows, options),
    hasEdits:
      rows.length !== originalRows.length ||
      rows.some((row) => isValueEdited(row) || isWeightEdited(row, options)),
    editRow,
    removeRow,
    addRow,
    resetRows: () => setEditedRows(null),
  };
}
