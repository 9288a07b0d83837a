import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEventLabel } from '../../domain/sunMoon/eventText';
import type { SunRow } from '../../domain/sunMoon/sunRows';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { sunRowColors } from '../../theme/sunMoon';
import AppText from '../common/AppText';
import EventTime from './EventTime';

interface SunTableProps {
  caption: string;
  rows: readonly SunRow[];
}

function SunTableRow({ id, subtitle, dawn, dusk }: SunRow): JSX.Element {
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
              style={[styles.cell, !event.time && styles.noteCell]}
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
              style={styles.cell}
            >
              {title}
            </AppText>
          ))}
        </View>
      </View>
      {rows.map(row => (
        <SunTableRow key={row.id} {...row} />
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
  cells: {
    minWidth: '42%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 12,
  },
  cell: { flexGrow: 1, minWidth: 54 },
  noteCell: { maxWidth: 68 },
  sharedCell: { maxWidth: '42%' },
});
