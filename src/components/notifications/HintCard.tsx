import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/layout';
import Button from '../common/Button';
import ActionCard from './ActionCard';

interface HintCardProps {
  onAccept: () => void;
  onDismiss: () => void;
}

export default function HintCard({
  onAccept,
  onDismiss,
}: HintCardProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <ActionCard
      icon="bell-outline"
      title={t('alerts.hint.title')}
      message={t('alerts.hint.message')}
    >
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={t('alerts.hint.dismiss')}
          onPress={onDismiss}
          style={styles.button}
        />
        <Button
          label={t('alerts.hint.accept')}
          onPress={onAccept}
          style={styles.button}
        />
      </View>
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
