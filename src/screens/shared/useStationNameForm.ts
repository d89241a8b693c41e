import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import {
  type StationNameError,
  stationNameSchema,
} from '../../domain/stationName';
import { useFormatter } from '../../hooks/useFormatter';
import { useUpdateStation } from '../../hooks/useStationEdits';
import type { Station } from '../../networking/generated/server';

export interface StationNameForm {
  /** For a `TextField`. Its error is the invalid input, or else the failed save. */
  fieldProps: TextInputProps & { label: string; hint: string; error?: string };
  submit: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Renames `station`. An unchanged name calls `onSaved` with no request. */
export function useStationNameForm(
  station: Station,
  onSaved: () => void,
): StationNameForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const update = useUpdateStation(station.id);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(stationNameSchema),
    defaultValues: { name: station.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const inputError = fieldState.error?.message as StationNameError | undefined;
  const saveError = update.error
    ? formatter.formatError(update.error)
    : undefined;

  function saveName({ name }: { name: string }): void {
    if (name === station.name) {
      onSaved();
    } else {
      update.mutate({ name }, { onSuccess: onSaved });
    }
  }
  const submit = (): void => void handleSubmit(saveName)();

  return {
    fieldProps: {
      label: t('deviceInfo.name.label'),
      hint: t('deviceInfo.name.hint'),
      error: inputError ? t(`deviceInfo.name.errors.${inputError}`) : saveError,
      value: field.value,
      onChangeText: field.onChange,
      onSubmitEditing: submit,
      returnKeyType: 'done',
      autoCapitalize: 'words',
      selectTextOnFocus: true,
    },
    submit,
    isSaving: update.isPending,
    hasSaveFailed: update.isError,
  };
}
