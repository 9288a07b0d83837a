import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

interface FailureViewProps {
  failure: 'crashed' | 'loadFailed';
  onRetry: () => void;
}

/** Replaces the whole app after a render error or a failed storage read. */
export default function FailureView({
  failure,
  onRetry,
}: FailureViewProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`common.${failure}.title`)}
      message={t(`common.${failure}.message`)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
