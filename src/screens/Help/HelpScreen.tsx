import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../routes/params';
import { HelpArticleRow } from '../shared/HelpArticleRow';
import {
  HELP_CATALOG,
  HELP_GROUPS,
  searchArticles,
} from '../shared/helpCatalog';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingIds = searchArticles(query, t);
  const groups = HELP_GROUPS.map(group => ({
    group,
    articleIds: matchingIds.filter(id => HELP_CATALOG[id].group === group),
  })).filter(({ articleIds }) => articleIds.length > 0);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('help.title')}
          subtitle={t('help.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <TextField
        icon={Search}
        label={t('help.search')}
        placeholder={t('help.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {groups.map(({ group, articleIds }) => (
        <Fragment key={group}>
          <SectionLabel label={t(`help.groups.${group}`)} />
          <ListGroup>
            {articleIds.map(articleId => (
              <HelpArticleRow key={articleId} articleId={articleId} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          illustration="noResults"
          title={t('help.noResultsTitle')}
          message={t('help.noResultsMessage')}
          secondaryAction={{
            label: t('help.showAll'),
            onPress: () => setQuery(''),
          }}
        />
      )}
    </Screen>
  );
}
