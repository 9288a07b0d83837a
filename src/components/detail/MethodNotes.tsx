import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getSpecies } from '../../data/species';
import { formatGroupedInteger } from '../../domain/format/formatNumber';
import type { ScoreId } from '../../types/species';
import type { Translate } from '../../types/translate';
import Notice from '../common/Notice';
import SolunarNotice from '../sunMoon/SolunarNotice';

interface MethodNotesProps {
  scoreId: ScoreId;
}

function describeCurveOrigin(t: Translate, scoreId: ScoreId): string {
  if (scoreId === 'general') {
    return t('detail.curveOrigin.general');
  }
  const origin = getSpecies(scoreId).curveOrigin;
  return origin.kind === 'estimate'
    ? t('detail.curveOrigin.estimate')
    : t('detail.curveOrigin.cameraTraps', {
        eventCount: formatGroupedInteger(t, origin.eventCount),
      });
}

/** States the evidence behind the solunar factor and the activity curve. */
export default function MethodNotes({
  scoreId,
}: MethodNotesProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <SolunarNotice />
      <Notice
        icon="chart-bell-curve"
        iconColor="info"
        message={describeCurveOrigin(t, scoreId)}
      />
    </>
  );
}
