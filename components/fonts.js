import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

const face = (name) => ({ fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name });

const SYSTEM_WEIGHTS = StyleSheet.create({
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
const INTER_WEIGHTS = StyleSheet.create({
  regular: face('Inter_400Regular'),
  semibold: face('Inter_600SemiBold'),
  bold: face('Inter_700Bold'),
});

export const WeightsContext = createContext(SYSTEM_WEIGHTS);

/** A text style for each of 'regular', 'semibold' and 'bold'. */
export const useWeights = () => useContext(WeightsContext);

/** The system's font until Inter has loaded, so that the first paint never waits for it. */
export function useLoadedWeights() {
  const [loaded] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  return loaded ? INTER_WEIGHTS : SYSTEM_WEIGHTS;
}
