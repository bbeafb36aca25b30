import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { palettes } from '@/constants/theme';

function themeOf(scheme) {
  const colors = palettes[scheme];
  const flat = Object.entries(colors).filter(([, color]) => typeof color === 'string');
  return { scheme, colors, variables: vars(Object.fromEntries(flat.map(([name, color]) => [`--${name}`, color]))) };
}

const THEMES = { light: themeOf('light'), dark: themeOf('dark') };
const Context = createContext(THEMES.light);

/** `{ scheme, colors }`, for what a class name cannot colour. */
export const useTheme = () => useContext(Context);

/** A view that sets the colours of all inside it. Without `scheme` it carries the current ones into a modal. */
export function ThemeScope({ scheme, style, ...props }) {
  const outer = useTheme();
  const theme = THEMES[scheme] ?? outer;
  return (
    <Context value={theme}>
      <View style={[theme.variables, style]} {...props} />
    </Context>
  );
}
