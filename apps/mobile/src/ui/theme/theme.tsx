import { DefaultTheme, ThemeProvider as NavigatorTheme, type Theme } from 'expo-router';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';
import { cssName, palettes, type Colors, type Scheme } from './tokens';

export type ThemePreference = Scheme | 'system';

const toVariables = (colors: Colors) =>
  vars(Object.fromEntries(Object.entries(colors).map(([name, hex]) => [cssName(name), hex])));

const variables = { light: toVariables(palettes.light), dark: toVariables(palettes.dark) };

/** Navigators paint the ground that shows while a screen loads or slides in. */
const toNavigatorTheme = (scheme: Scheme): Theme => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, background: palettes[scheme].page },
});

const navigatorThemes = { light: toNavigatorTheme('light'), dark: toNavigatorTheme('dark') };

const SchemeContext = createContext<Scheme>('light');

interface Props {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard and the system's pickers follow the choice too.
  useEffect(() => colorScheme.set(preference), [preference]);

  const scheme = preference === 'system' ? system : preference;
  return (
    <SchemeContext value={scheme}>
      <NavigatorTheme value={navigatorThemes[scheme]}>{children}</NavigatorTheme>
    </SchemeContext>
  );
}

function useScheme(): Scheme {
  return use(SchemeContext);
}

/** The current palette, for props that take no class name. */
export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Gives the colour classes below it their values. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={variables[useScheme()]} />;
}
