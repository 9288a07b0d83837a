import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUiServices } from '../common/UiServicesContext';
import HeroLayout from './HeroLayout';

export default function HeroSkeleton(): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  return (
    <View accessible role="progressbar" aria-label={t('today.loading')}>
      <HeroLayout score={null} emptyText="">
        <Skeleton>
          <View>
            <View style={styles.title} />
            <View style={styles.firstLine} />
            <View style={styles.lastLine} />
          </View>
        </Skeleton>
      </HeroLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { width: '85%', height: 22, borderRadius: 8 },
  firstLine: { width: '96%', height: 14, marginTop: 10, borderRadius: 7 },
  lastLine: { width: '62%', height: 14, marginTop: 10, borderRadius: 7 },
});
