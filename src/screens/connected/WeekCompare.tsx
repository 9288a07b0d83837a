import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconText from '../../components/common/IconText';
import CompareLocations from './CompareLocations';
import CompareSpecies from './CompareSpecies';

export default memo(function WeekCompare(): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <CompareLocations />
      <CompareSpecies />
      <View aria-hidden style={styles.legend}>
        <IconText
          icon="star"
          text={t('week.compare.legend')}
          color="textCaption"
          iconColor="scoreGood"
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  legend: { alignItems: 'center' },
});
