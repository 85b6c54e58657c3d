import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import {
  HAZARD_NOTE_MAX_LENGTH,
  hazardFormSchema,
  type HazardForm,
} from '../../../domain/alerts/hazardReport';
import { HazardPositionField } from '../../components/alerts/HazardPositionField';
import { HazardTypeField } from '../../components/alerts/HazardTypeField';
import { Button, FormField, Notice, Screen } from '../../components/common';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reportHazard } from '../../store/slices/alertsSlice';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { showToast } from '../../store/slices/toastSlice';

export function ReportHazardScreen({ navigation }: RootScreenProps<'ReportHazard'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { control, handleSubmit, watch } = useForm<HazardForm>({
    resolver: zodResolver(hazardFormSchema),
    defaultValues: { note: '' },
  });
  const [isMapMoving, setIsMapMoving] = useState(false);
  const note = watch('note');
  const disableDiscardGuard = useDiscardGuard(note.trim() !== '');

  function sendReport(form: HazardForm): void {
    dispatch(reportHazard({ ...form, reportedAt: Date.now() }));
    if (isOffline) {
      dispatch(showToast('Report saved. It goes out when you have a signal.', 'info'));
    }
    disableDiscardGuard();
    navigation.goBack();
  }

  /** On a small phone, the invalid field can be scrolled out of view. */
  function showFirstError(errors: FieldErrors<HazardForm>): void {
    const message = (errors.type ?? errors.note ?? errors.coordinates)?.message;
    if (message) {
      dispatch(showToast(message, 'error'));
    }
  }

  return (
    <Screen
      title="Report a hazard"
      footer={
        <Button
          label="Send report"
          isDisabled={isMapMoving}
          onPress={handleSubmit(sendReport, showFirstError)}
        />
      }
    >
      <HazardTypeField control={control} />
      <FormField
        control={control}
        name="note"
        label={watch('type') === 'other' ? 'Note' : 'Note (optional)'}
        placeholder="Size, drift, how to avoid it"
        hint={`${note.length}/${HAZARD_NOTE_MAX_LENGTH}`}
        maxLength={HAZARD_NOTE_MAX_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <HazardPositionField
        control={control}
        isMapMoving={isMapMoving}
        onMapMovingChange={setIsMapMoving}
      />
      <Notice
        tone="neutral"
        icon="visibility-off"
        message="Boaters within 5 miles are warned for 24 hours. The report does not show your name."
      />
    </Screen>
  );
}
