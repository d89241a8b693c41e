import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentStation } from '../../hooks/useStations';
import {
  useConnectionMode,
  useStationStatus,
} from '../../hooks/useStationStatus';
import type { HelpArticleId } from '../../routes/params';
import { getConnectionLabel } from './connectionModel';
import { TaskHeader } from './TaskHeader';

interface StationHeaderProps {
  /** Defaults to the station's name, which otherwise moves to the subtitle. */
  title?: string;
  articleId: HelpArticleId;
}

export function StationHeader({
  title,
  articleId,
}: StationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { serial, name } = useCurrentStation();
  const { badge, text, tone } = getConnectionLabel(
    useStationStatus(serial),
    useConnectionMode(serial),
    t,
  );
  return (
    <TaskHeader
      title={title ?? name}
      subtitle={title === undefined ? text : `${name} · ${badge}`}
      statusTone={tone}
      articleId={articleId}
    />
  );
}
