import { useState, type JSX } from 'react';
import LocationHeader from '../../components/common/LocationHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useZonedSubtitle } from '../../hooks/useZonedSubtitle';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccess } from '../../store/selectors/access';
import { selectVisibleLocation } from '../../store/selectors/selection';
import LocationSwitcherSheet from './LocationSwitcherSheet';

interface TabHeaderProps {
  subtitle: string;
}

export default function TabHeader({ subtitle }: TabHeaderProps): JSX.Element {
  const navigation = useAppNavigation();
  const location = useAppSelector(selectVisibleLocation);
  const { isPremium } = useAppSelector(selectAccess);
  const zonedSubtitle = useZonedSubtitle(subtitle);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <LocationHeader
        name={location.name}
        subtitle={zonedSubtitle}
        onSwitchLocation={isPremium ? () => setIsSwitcherOpen(true) : undefined}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      {isSwitcherOpen && (
        <LocationSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}
