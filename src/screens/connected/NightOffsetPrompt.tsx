import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateNotices } from '../../store/slices/notices';
import { updateSettings } from '../../store/slices/settings';

/** Asks whether to lower `nightOffsetMin` after a location was created or moved. */
export default function NightOffsetPrompt(): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMin = useAppSelector(state => state.settings.nightOffsetMin);
  const suggestedMin = useAppSelector(
    state => state.notices.suggestedNightOffsetMin,
  );
  if (suggestedMin === null) {
    return null;
  }

  function applyOffset(nightOffsetMin: number): void {
    dispatch(updateSettings({ nightOffsetMin }));
    dispatch(updateNotices({ suggestedNightOffsetMin: null }));
  }

  return (
    <ConfirmSheet
      title={t('common.nightOffset.title')}
      message={t('common.nightOffset.message', { currentMin, suggestedMin })}
      confirmLabel={t('common.nightOffset.confirm', { suggestedMin })}
      cancelLabel={t('common.nightOffset.cancel', { currentMin })}
      onConfirm={() => applyOffset(suggestedMin)}
      onCancel={() => applyOffset(currentMin)}
    />
  );
}
