import { createContext, useContext, type ComponentType, type JSX } from 'react';
import type { BackButton, Haptics } from '../../types/services';

export interface SkeletonProps {
  /** Plain `View` elements; each leaf becomes one shimmering block. */
  children: JSX.Element;
}

/** The dependencies of components on the device. An entry point creates them. */
export interface UiServices {
  backButton: BackButton;
  haptics: Haptics;
  Skeleton: ComponentType<SkeletonProps>;
}

export const UiServicesContext = createContext<UiServices | null>(null);

export function useUiServices(): UiServices {
  const uiServices = useContext(UiServicesContext);
  if (!uiServices) {
    throw new Error('useUiServices requires a UiServicesContext provider');
  }
  return uiServices;
}
