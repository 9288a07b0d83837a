import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateNotices } from '../../store/slices/notices';
import { saveState } from '../../store/thunks/persistence';

export default function SaveFailureBanner(): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useAppSelector(state => state.notices.hasSaveFailed);
  useAnnouncement(hasSaveFailed ? t('common.saveFailed') : null);
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, { top: insets.top }]}>
      <Notice
        icon="alert-circle-outline"
        iconColor="error"
        message={t('common.saveFailed')}
      >
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          color="accent"
          background="transparent"
          onPress={() => void dispatch(saveState())}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          background="transparent"
          onPress={() => dispatch(updateNotices({ hasSaveFailed: false }))}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: 8, right: 8 },
});
