import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import type { HelpArticleId } from '../../routes/params';

interface TaskHeaderProps extends Omit<
  ComponentProps<typeof ScreenHeader>,
  'onHelp' | 'onMenu'
> {
  articleId: HelpArticleId;
}

/** A header whose Help button opens `articleId`. Back leaves the screen unless `onBack` is given. */
export function TaskHeader({
  articleId,
  onBack,
  ...headerProps
}: TaskHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      {...headerProps}
      onBack={onBack ?? (() => navigation.goBack())}
      onHelp={() => navigation.navigate('HelpArticle', { articleId })}
    />
  );
}
