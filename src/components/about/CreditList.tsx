import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CREDIT_GROUPS, LICENSE_URLS, type Credit } from '../../data/credits';
import { sizes, spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import IconText from '../common/IconText';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import Touchable from '../common/Touchable';

interface CreditListProps {
  onOpenUrl: (url: string) => void;
}

interface CreditRowProps extends CreditListProps {
  credit: Credit;
}

function CreditRow({ credit, onOpenUrl }: CreditRowProps): JSX.Element {
  const { t } = useTranslation();
  const title = t(`about.sources.credit.${credit.id}.title`);

  function renderLink(label: string, url: string): JSX.Element {
    return (
      <Touchable
        role="link"
        aria-label={`${title}, ${label}`}
        onPress={() => onOpenUrl(url)}
        style={styles.link}
      >
        <IconText
          icon="open-in-new"
          variant="label"
          color="accent"
          text={label}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSubtle">
        {t(`about.sources.credit.${credit.id}.text`)}
      </AppText>
      <View style={styles.links}>
        {renderLink(t('about.sources.source'), credit.url)}
        {renderLink(
          t(`about.sources.license.${credit.license}`),
          LICENSE_URLS[credit.license],
        )}
      </View>
    </View>
  );
}

export default function CreditList({
  onOpenUrl,
}: CreditListProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      {CREDIT_GROUPS.map(({ id, credits }) => (
        <Section key={id} title={t(`about.sources.group.${id}`)}>
          <ListCard>
            {credits.map(credit => (
              <CreditRow
                key={credit.id}
                credit={credit}
                onOpenUrl={onOpenUrl}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: spacing.card, paddingBottom: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -4,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
