import { router } from 'expo-router';
import { useState } from 'react';
import { useTheme } from '../contexts/ThemeContext';

interface DetailSelection {
  selectedId: string | undefined;
  selectItem(itemId: string | undefined): void;
}

/** Opens an item beside its list on a wide screen, and at `<basePath>/<id>` on a narrow one. */
export function useDetailSelection(basePath: string): DetailSelection {
  const { isWide } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  return isWide
    ? { selectedId, selectItem: setSelectedId }
    : { selectedId: undefined, selectItem: (itemId) => router.push(`${basePath}/${itemId}`) };
}
