import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUiServices } from '../common/UiServicesContext';

interface NamedSkeletonProps {
  /** The name of the content that is loading. */
  name: string;
  children: JSX.Element;
}

export default function NamedSkeleton({
  name,
  children,
}: NamedSkeletonProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${name}, ${t('week.loading')}`}
    >
      <Skeleton>{children}</Skeleton>
    </View>
  );
}
