import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes the screens above the tabs and selects the Today tab. */
export function navigateToToday(
  navigation: Pick<AppNavigation, 'navigate'>,
): void {
  navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
}
