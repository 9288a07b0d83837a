import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatEventLabel } from '../../domain/sunMoon/eventText';
import type { SunRow } from '../../domain/sunMoon/sunRows';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { sunRowColors } from '../../theme/sunMoon';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import EventTime from './EventTime';

/** Fits HH:MM at a font scale of 1. */
const MIN_COLUMN_WIDTH = 54;

interface SunTableRowProps extends SunRow {
  columnWidth: number;
}

interface SunTableProps {
  caption: string;
  rows: readonly SunRow[];
}

function SunTableRow({
  id,
  subtitle,
  dawn,
  dusk,
  columnWidth,
}: SunTableRowProps): JSX.Element {
  const { t } = useTranslation();
  const hasSharedNote = !dawn.time && !dusk.time && dawn.note === dusk.note;
  const label = [
    formatEventLabel(t(`sunMoon.row.${id}.dawn`), dawn),
    formatEventLabel(t(`sunMoon.row.${id}.dusk`), dusk),
  ].join(', ');
  return (
    <View
      accessible
      aria-label={label}
      accessibilityHint={subtitle}
      style={[styles.row, styles.bodyRow]}
    >
      <View style={[styles.titles, styles.dottedTitles]}>
        <View style={[styles.dot, { backgroundColor: sunRowColors[id] }]} />
        <AppText variant="headline">{t(`sunMoon.row.${id}.title`)}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textCaption">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasSharedNote ? (
        <EventTime {...dawn} align="right" style={styles.sharedCell} />
      ) : (
        <View style={styles.cells}>
          {[dawn, dusk].map((event, index) => (
            <EventTime
              key={index}
              {...event}
              align="right"
              style={
                event.time ? { minWidth: columnWidth } : { width: columnWidth }
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

export default function SunTable({
  caption,
  rows,
}: SunTableProps): JSX.Element {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // Not `flexGrow`: on a phone it would stretch the columns' parent to the whole row.
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
    interpolateClamped(width, [320, 430], [MIN_COLUMN_WIDTH, 68]),
  );
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="caption" color="textCaption" style={styles.titles}>
          {caption}
        </AppText>
        <View style={styles.cells}>
          {[t('sunMoon.dawn'), t('sunMoon.dusk')].map(title => (
            <AppText
              key={title}
              aria-hidden
              variant="overline"
              color="textCaption"
              align="right"
              style={{ minWidth: columnWidth }}
            >
              {title}
            </AppText>
          ))}
        </View>
      </View>
      {rows.map(row => (
        <SunTableRow key={row.id} {...row} columnWidth={columnWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The times move below the title when large text leaves it less than its `flexBasis`.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: spacing.card,
    paddingVertical: 7,
  },
  bodyRow: { minHeight: 51, borderTopWidth: 1, borderColor: colors.border },
  titles: { flexGrow: 1, flexBasis: 128, justifyContent: 'center' },
  dottedTitles: { paddingLeft: 20 },
  dot: {
    position: 'absolute',
    left: 0,
    width: 10,
    height: 10,
    borderRadius: 5,
  },
  cells: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  sharedCell: { maxWidth: '42%' },
});
