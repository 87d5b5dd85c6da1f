import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../stores/preferencesStore';
import { darkPalette, lightPalette, type Palette } from '../theme/colors';
import { TEXT_SCALES, WIDE_LAYOUT_MIN_PX } from '../theme/tokens';

interface Theme {
  colors: Palette;
  isDark: boolean;
  isWide: boolean;
  textScale: number;
}

const ThemeContext = createContext<Theme>({
  colors: lightPalette,
  isDark: false,
  isWide: false,
  textScale: 1,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { themeMode, textSize } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_PX;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkPalette : lightPalette,
      isDark,
      isWide,
      textScale: TEXT_SCALES[textSize],
    }),
    [isDark, isWide, textSize],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
