import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../common/Card';
import { useUiServices } from '../common/UiServicesContext';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import WindowRow from './WindowRow';

export default function WindowCardsSkeleton(): JSX.Element {
  const { Skeleton } = useUiServices();
  const isCompact = useIsCompactLayout();
  const card = (
    <Card>
      <Skeleton>
        <View>
          <View style={styles.title} />
          <View style={styles.time} />
          <View style={[styles.weather, isCompact && styles.singleLine]} />
        </View>
      </Skeleton>
    </Card>
  );
  return <WindowRow morning={card} evening={card} />;
}

const styles = StyleSheet.create({
  title: { width: '62%', height: 16, borderRadius: 8 },
  time: { width: '90%', height: 28, marginTop: 12, borderRadius: 8 },
  weather: { width: '76%', height: 27, marginTop: 12, borderRadius: 8 },
  singleLine: { height: 12, marginTop: 8 },
});
