import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionProblem } from '../../domain/alerts/permissionProblem';
import Button from '../common/Button';
import ActionCard from './ActionCard';

interface PermissionCardProps {
  problem: PermissionProblem;
  onOpenSystemSettings: () => void;
}

export default function PermissionCard({
  problem,
  onOpenSystemSettings,
}: PermissionCardProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <ActionCard
      icon="bell-off-outline"
      iconColor="sun"
      title={t(`alerts.permission.${problem}.title`)}
      message={t(`alerts.permission.${problem}.message`)}
    >
      <Button
        variant="outline"
        label={t('alerts.permission.openSettings')}
        onPress={onOpenSystemSettings}
      />
    </ActionCard>
  );
}
