import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../routes/params';
import { spacing } from '../../theme/tokens';
import { HelpArticleRow } from '../shared/HelpArticleRow';
import { getArticle, HELP_CATALOG } from '../shared/helpCatalog';
import { NumberedSteps } from '../shared/NumberedSteps';

export function HelpArticleScreen({
  navigation,
  route,
}: ScreenProps<'HelpArticle'>): ReactElement {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const { icon, relatedIds } = HELP_CATALOG[articleId];
  const { title, summary, steps, sections } = getArticle(articleId, t);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('help.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <HeroCard>
        <IconTile icon={icon} />
        <View>
          <Text role="heading" variant="reading">
            {title}
          </Text>
          <Text tone="secondary">{summary}</Text>
        </View>
      </HeroCard>
      {steps && <NumberedSteps steps={steps} />}
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
          <Text tone="secondary">{body}</Text>
        </View>
      ))}
      <SectionLabel label={t('help.related')} />
      <ListGroup>
        {relatedIds.map(id => (
          <HelpArticleRow key={id} articleId={id} />
        ))}
        <ListRow
          icon={BookOpen}
          title={t('help.allTopics')}
          onPress={() => navigation.navigate('Help', undefined, { pop: true })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, padding: spacing.xs },
});
