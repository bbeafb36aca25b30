import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes } from '@/constants/theme';
import { useChosenScheme } from '@/store/appearance';
import { noteTouch } from '@/store/useFeedPolling';
import { ErrorBoundary } from '../ErrorBoundary';
import { WeightsContext, useLoadedWeights } from '../fonts';
import { Prompts } from '../Prompts';
import { ThemeScope } from '../theme';

const withPage = (theme, { page }) => ({ ...theme, colors: { ...theme.colors, background: page } });
const NAVIGATION_THEMES = { light: withPage(DefaultTheme, palettes.light), dark: withPage(DarkTheme, palettes.dark) };

/** What every screen stands in: colours, fonts, gestures, prompts, and room for the keyboard. */
export function AppFrame({ children }) {
  const scheme = useChosenScheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <WeightsContext value={useLoadedWeights()}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <ThemeScope
            scheme={scheme}
            className="flex-1"
            style={{ backgroundColor: palettes[scheme].page, paddingLeft: left, paddingRight: right }}
            onTouchStart={noteTouch}
            onPointerMove={noteTouch}
          >
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <ErrorBoundary>{children}</ErrorBoundary>
            </KeyboardAvoidingView>
            <Prompts />
          </ThemeScope>
        </ThemeProvider>
      </WeightsContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
