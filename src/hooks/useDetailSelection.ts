import { router, useLocalSearchParams } from 'expo-router';
import { useTheme } from '../contexts/ThemeContext';

interface DetailSelection {
  selectedId: string | undefined;
  selectItem(itemId: string | undefined): void;
}

/** Opens an item beside its list on a wide screen, and at `<basePath>/<id>` on a narrow one. */
export function useDetailSelection(basePath: string): DetailSelection {
  const { isWide } = useTheme();
  const { selectedId } = useLocalSearchParams<{ selectedId?: string }>();
  return isWide
    ? { selectedId, selectItem: (itemId) => router.setParams({ selectedId: itemId }) }
    : { selectedId: undefined, selectItem: (itemId) => router.navigate(`${basePath}/${itemId}`) };
}
