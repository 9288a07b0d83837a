import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { getScoreColorName } from '../../theme/scoreColor';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const ICONS = {
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
} as const;

interface WindowCardProps {
  kind: keyof typeof ICONS;
  /** Undefined without a good window. */
  score: number | undefined;
  isHighlighted: boolean;
  children: ReactNode;
}

/** A screen reader reads the card's texts as one unit. */
export default function WindowCard({
  kind,
  score,
  isHighlighted,
  children,
}: WindowCardProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="summary"
      isHighlighted={isHighlighted}
      style={styles.card}
    >
      <View style={styles.header}>
        <Icon
          name={ICONS[kind]}
          size={16}
          color={isHighlighted ? 'sun' : 'textCaption'}
        />
        <AppText
          variant="overline"
          color="textCaption"
          numberOfLines={1}
          style={styles.title}
        >
          {t(`sit.title.${kind}`)}
        </AppText>
        {score !== undefined && (
          <AppText
            aria-label={formatScoreLabel(t, score)}
            variant="headline"
            color={getScoreColorName(score)}
          >
            {score}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 3, padding: 12 },
  header: { minHeight: 22, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: 4, letterSpacing: 0.2 },
});
