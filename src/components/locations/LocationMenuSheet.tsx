import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Location } from '../../types/location';
import IconText from '../common/IconText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

interface LocationMenuSheetProps {
  location: Location;
  isLastLocation: boolean;
  onEdit: () => void;
  onSetDefault: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export default function LocationMenuSheet({
  location,
  isLastLocation,
  onEdit,
  onSetDefault,
  onDelete,
  onClose,
}: LocationMenuSheetProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet title={location.name} onClose={onClose}>
      <ListCard>
        <Touchable aria-label={t('locations.menu.edit')} onPress={onEdit}>
          <ListRow icon="pencil-outline" title={t('locations.menu.edit')} />
        </Touchable>
        {!location.isDefault && (
          <Touchable
            aria-label={t('locations.menu.setDefault')}
            accessibilityHint={t('locations.menu.defaultHint')}
            onPress={onSetDefault}
          >
            <ListRow
              icon="star-outline"
              title={t('locations.menu.setDefault')}
              subtitle={t('locations.menu.defaultHint')}
            />
          </Touchable>
        )}
        <Touchable
          aria-label={t('locations.menu.delete')}
          disabled={isLastLocation}
          onPress={onDelete}
        >
          <ListRow
            icon="trash-can-outline"
            iconColor="error"
            title={t('locations.menu.delete')}
          />
        </Touchable>
      </ListCard>
      {isLastLocation && (
        <IconText
          icon="information-outline"
          text={t('locations.menu.lastLocation')}
          color="textSubtle"
          variant="secondary"
        />
      )}
    </Sheet>
  );
}
