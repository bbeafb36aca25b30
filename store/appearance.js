import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { APPEARANCE_KEY } from '@/constants/storageKeys';

/** `choice` is 'system', 'light' or 'dark'. It belongs to the device, so the sign-in screen follows it too. */
export const useAppearance = create(
  persist(() => ({ choice: 'system' }), { name: APPEARANCE_KEY, storage: createJSONStorage(() => AsyncStorage) }),
);

export function useChosenScheme() {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppearance((state) => state.choice);
  return choice === 'system' ? system : choice;
}
