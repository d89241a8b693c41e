import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useFileStatus } from '../../hooks/useFirmwareStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerProblem } from '../../hooks/useServerProblem';
import type { FirmwareRelease } from '../../networking/generated/server';
import { useOpenLink } from '../shared/useOpenLink';
import { formatFileSize } from './firmwareModel';

interface ReleaseDetailsProps {
  release: FirmwareRelease;
  /** Adds a row with the status of the phone's copy of the file. */
  isInstallable: boolean;
  onRetryDownload: () => void;
}

export function ReleaseDetails({
  release,
  isInstallable,
  onRetryDownload,
}: ReleaseDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openLink = useOpenLink();

  return (
    <ListGroup>
      <ListRow
        role="link"
        icon={FileText}
        title={t('firmware.releaseNotes')}
        subtitle={t('firmware.releaseSummary', {
          version: release.version,
          size: formatFileSize(release.sizeBytes, formatter).text,
        })}
        trailing={<Icon icon={ExternalLink} tone="secondary" size={18} />}
        onPress={() => openLink(settings => settings.openUrl(release.notesUrl))}
      />
      {isInstallable && <FileRow release={release} onRetry={onRetryDownload} />}
    </ListGroup>
  );
}

interface FileRowProps {
  release: FirmwareRelease;
  onRetry: () => void;
}

function FileRow({ release, onRetry }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const file = useFileStatus(release);
  const isOnline = useServerProblem() === null;
  const title = t('firmware.file.title');

  if (file.type === 'downloading') {
    const percent = formatter.formatQuantity(file.progressPct, 'percent').text;
    return (
      <ListRow
        icon={Smartphone}
        tone="info"
        title={title}
        subtitle={t('firmware.file.downloading', { percent })}
        trailing={<Spinner tone="info" />}
      />
    );
  }
  const isReady = file.type === 'ready';
  return (
    <ListRow
      icon={Smartphone}
      tone={isReady ? 'accent' : 'secondary'}
      title={title}
      subtitle={t(`firmware.file.${file.type}`)}
      trailing={
        !isReady &&
        isOnline && (
          <IconButton
            icon={RefreshCw}
            label={t('firmware.file.retry')}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
