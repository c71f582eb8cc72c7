import { useCallback, useState } from 'react';

import type { CheckState } from '~ui/presentation/CheckboxRow';

export type Selection = ReturnType<typeof useSelection>;

/** Holds a multi-selection of ids. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  /** Selects all of `ids`, or deselects them when all are selected already. */
  const toggleIds = useCallback((ids: string[]) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      const isFullySelected = ids.every(id => previousIds.has(id));
      ids.forEach(id => (isFullySelected ? nextIds.delete(id) : nextIds.add(id)));
      return nextIds;
    });
  }, []);

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  function getCheckState(ids: string[]): CheckState {
    const selectedCount = ids.filter(id => selectedIds.has(id)).length;
    if (selectedCount === 0) return false;
    return selectedCount === ids.length || 'mixed';
  }

  return { selectedIds, toggleIds, clearSelection, getCheckState };
}
