import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from './UserScope';

/** Like useState, for a value that this device keeps for the signed-in person. */
export function useRemembered(key, otherwise) {
  const { remembered } = useUserScope();
  const value = useStore(remembered.store, (values) => values[key]);
  return [value ?? otherwise, useCallback((next) => remembered.set(key, next), [remembered, key])];
}
