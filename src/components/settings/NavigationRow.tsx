import type { JSX } from 'react';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

interface NavigationRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

export default function NavigationRow({
  icon,
  title,
  value,
  onPress,
}: NavigationRowProps): JSX.Element {
  return (
    <Touchable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      onPress={onPress}
    >
      <ListRow icon={icon} title={title}>
        {value !== undefined && <AppText color="textCaption">{value}</AppText>}
        <Icon name="chevron-right" size={20} color="textCaption" />
      </ListRow>
    </Touchable>
  );
}
