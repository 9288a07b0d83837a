import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUiServices } from '../common/UiServicesContext';

interface SkeletonBlockProps {
  /** The name of the content that is loading. */
  name: string;
  height: number;
  borderRadius: number;
}

export default function SkeletonBlock({
  name,
  height,
  borderRadius,
}: SkeletonBlockProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${name}, ${t('week.loading')}`}
    >
      <Skeleton>
        <View style={{ height, borderRadius }} />
      </Skeleton>
    </View>
  );
}
