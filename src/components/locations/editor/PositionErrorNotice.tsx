import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionError } from '../../../types/location';
import IconButton from '../../common/IconButton';
import Notice from '../../common/Notice';

interface PositionErrorNoticeProps {
  error: PositionError;
  onOpenSettings: () => void;
}

export default function PositionErrorNotice({
  error,
  onOpenSettings,
}: PositionErrorNoticeProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Notice
      icon="crosshairs-off"
      message={t(`locations.positionError.${error}`)}
    >
      {error === 'blocked' && (
        <IconButton
          icon="cog-outline"
          label={t('locations.editor.openSettings')}
          color="accent"
          onPress={onOpenSettings}
        />
      )}
    </Notice>
  );
}
