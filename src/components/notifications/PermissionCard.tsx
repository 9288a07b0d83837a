import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionProblem } from '../../types/alert';
import Button from '../common/Button';
import { useAnnouncement } from '../common/useAnnouncement';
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
  const title = t(`alerts.permission.${problem}.title`);
  useAnnouncement(title);
  return (
    <ActionCard
      icon="bell-off-outline"
      iconColor="sun"
      title={title}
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
