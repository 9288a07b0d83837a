import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import { convertTimeToX } from '../../domain/chart/hourAxis';
import type { PlotArea } from '../../domain/chart/plotArea';
import { colors } from '../../theme/colors';
import { isInRange } from '../../utils/timeRange';
import ChartLabel from '../common/ChartLabel';

interface CurrentTimeMarkerProps {
  area: PlotArea;
  now: number;
}

export default function CurrentTimeMarker({
  area,
  now,
}: CurrentTimeMarkerProps): JSX.Element | null {
  const { t } = useTranslation();
  if (!isInRange(now, area.range)) {
    return null;
  }
  const x = convertTimeToX(now, area);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={-4}
        y2={area.height}
        stroke={colors.textCaption}
        strokeDasharray={[2, 4]}
      />
      <ChartLabel text={t('detail.chart.now')} x={x} y={-14} />
    </>
  );
}
