/* global require */
import { isRunningInExpoGo } from 'expo';
import { noPush } from './pushInterface';

// Expo Go cannot take this app's pushes, and on Android it throws as expo-notifications is imported.
export const push = isRunningInExpoGo() ? noPush : require('./pushDevice').devicePush;
