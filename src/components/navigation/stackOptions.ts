import type { NativeStackNavigationOptions } from 'expo-router';

import { durations } from '@/lib/motion';
import { colors } from '@/theme';

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};

/**
 * A full-screen task that rises from the bottom. It stays in the main stack because an iOS modal
 * would cover toasts and turn every screen pushed from it into another modal.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  animation: 'slide_from_bottom',
  animationDuration: 280,
};

/** A screen that takes the place of the previous one. */
export const FADE_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  animation: 'fade',
  animationDuration: durations.short,
};
