import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { HelpArticleId } from '../../routes/params';
import { HELP_CATALOG } from './helpCatalog';

export function HelpArticleRow({
  articleId,
}: {
  articleId: HelpArticleId;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={HELP_CATALOG[articleId].icon}
      title={t(`help.articles.${articleId}.title`)}
      subtitle={t(`help.articles.${articleId}.summary`)}
      onPress={() =>
        navigation.dispatch(StackActions.push('HelpArticle', { articleId }))
      }
    />
  );
}
