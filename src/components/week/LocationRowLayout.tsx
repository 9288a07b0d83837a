import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../theme/typography';
import AppText from '../common/AppText';
import IconText from '../common/IconText';
import { CELL_HEIGHT } from './compareLayout';

const TITLE_GAP = 5;
const TOP_PADDING = 8;

/** The height of a row with a one-line title at a font scale of 1. */
export const LOCATION_ROW_HEIGHT =
  TOP_PADDING + typography.headline.lineHeight + TITLE_GAP + CELL_HEIGHT;

interface LocationRowLayoutProps {
  name: string;
  /** The age of the scores after a failed refresh. */
  staleNote?: string;
  children: ReactNode;
}

export default function LocationRowLayout({
  name,
  staleNote,
  children,
}: LocationRowLayoutProps): JSX.Element {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <AppText variant="headline" style={styles.name}>
          {name}
        </AppText>
        {staleNote !== undefined && (
          <IconText
            icon="cloud-off-outline"
            text={staleNote}
            color="textCaption"
            iconColor="sun"
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: TITLE_GAP, paddingTop: TOP_PADDING },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
});
