import type { JSX } from 'react';
import ScreenLayout from '../components/common/ScreenLayout';
import StackHeader from '../components/common/StackHeader';
import type { RootScreenProps } from '../navigation/routes';

export default function NotificationsScreen({
  navigation,
  route,
}: RootScreenProps<'Notifications'>): JSX.Element {
  return (
    <ScreenLayout
      header={
        <StackHeader title={route.name} onBack={() => navigation.goBack()} />
      }
    >
      {null}
    </ScreenLayout>
  );
}
