import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import type { Station } from '../../networking/generated/server';
import { useStationNameForm } from '../shared/useStationNameForm';

interface RenameFormProps {
  station: Station;
  onClose: () => void;
}

export function RenameForm({
  station,
  onClose,
}: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submit, isSaving } = useStationNameForm(station, onClose);
  return (
    <>
      <TextField {...fieldProps} autoFocus />
      <Button label={t('common.save')} isLoading={isSaving} onPress={submit} />
      <Button
        variant="secondary"
        label={t('components.cancel')}
        onPress={onClose}
      />
    </>
  );
}
