import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { formatTimeZone } from '../../domain/timeZones';
import { useServerProblem } from '../../hooks/useServerProblem';
import type { Station } from '../../networking/generated/server';
import { useLeaveDirectAction } from '../shared/useLeaveDirectAction';
import { RemoveDialog } from './RemoveDialog';
import { RenameForm } from './RenameForm';
import { TimeZonePicker } from './TimeZonePicker';

export function ManageSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDirectMode = useServerProblem() === 'directMode';
  const leaveDirect = useLeaveDirectAction();
  const [openSheet, setOpenSheet] = useState<
    'rename' | 'timeZone' | 'remove' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionLabel label={t('deviceInfo.manage')} />
      {isDirectMode && (
        <Banner
          title={t('deviceInfo.directMode.title')}
          message={t('deviceInfo.directMode.message')}
          actions={[leaveDirect]}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={t('deviceInfo.rename')}
          isDisabled={isDirectMode}
          onPress={() => setOpenSheet('rename')}
        />
        <ListRow
          icon={Globe}
          title={t('deviceInfo.timeZone.title')}
          subtitle={formatTimeZone(station.timeZone)}
          isDisabled={isDirectMode}
          onPress={() => setOpenSheet('timeZone')}
        />
        <ListRow
          icon={Router}
          title={t('deviceInfo.changeNetwork')}
          onPress={() =>
            navigation.navigate('AddStation', { serial: station.serial })
          }
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deviceInfo.remove.action')}
          trailing={null}
          isDisabled={isDirectMode}
          onPress={() => setOpenSheet('remove')}
        />
      </ListGroup>
      <Sheet
        isVisible={openSheet === 'rename'}
        title={t('deviceInfo.name.sheetTitle')}
        onClose={closeSheet}
      >
        <RenameForm station={station} onClose={closeSheet} />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'timeZone'}
        title={t('deviceInfo.timeZone.title')}
        onClose={closeSheet}
      >
        <TimeZonePicker station={station} onClose={closeSheet} />
      </Sheet>
      <RemoveDialog
        station={station}
        isVisible={openSheet === 'remove'}
        onClose={closeSheet}
      />
    </>
  );
}

export function AddToProfileRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={CirclePlus}
        title={t('deviceInfo.addToProfile')}
        subtitle={t('deviceInfo.addToProfileHint')}
        onPress={() => navigation.navigate('AddStation')}
      />
    </ListGroup>
  );
}
