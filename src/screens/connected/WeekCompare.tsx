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
          text={t('week.compare.highest')}
          color="textCaption"
          iconColor="scoreGood"
        />
        <IconText
          icon="alert"
          text={t('week.compare.unsafe')}
          color="textCaption"
          iconColor="error"
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
  },
});
