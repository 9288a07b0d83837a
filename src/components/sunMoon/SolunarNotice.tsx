import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice';

export default function SolunarNotice(): JSX.Element {
  const { t } = useTranslation();
  return (
    <Notice
      icon="information-outline"
      iconColor="info"
      message={t('sunMoon.solunar.disclaimer')}
    />
  );
}
