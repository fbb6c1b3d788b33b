import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** True at font scales at which side-by-side layouts should stack. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= 1.3;
}

/** True on phones of about 360×640, where optional lines give way to the content. */
export function useIsShortWindow() {
  return useWindowDimensions().height < 700;
}
