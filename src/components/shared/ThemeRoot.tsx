import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { useAppearance } from '@/hooks/app/useAppearance';
import { PaletteContext } from '@/hooks/app/usePalette';
import { i18n } from '@/locales/i18n';
import { PALETTES, type Palette } from '@/theme/tokens';

function createCssVariables(palette: Palette) {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
  );
}

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark),
};

/** Provides the colours and the texts, which is all that an error screen needs. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const scheme = useAppearance();
  const palette = PALETTES[scheme];
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={palette}>
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        <View className="flex-1 bg-background" style={CSS_VARIABLES[scheme]}>
          {children}
        </View>
      </PaletteContext>
    </I18nextProvider>
  );
}
