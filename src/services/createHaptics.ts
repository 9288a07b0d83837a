import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types/services';

export function createHaptics(): Haptics {
  return { triggerSelection: () => HapticFeedback.trigger('selection') };
}
