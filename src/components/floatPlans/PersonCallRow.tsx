import type { ReactElement } from 'react';

import { createCallUrl } from '../../../domain/floatPlans/phoneNumber';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { Button, ListRow } from '../common';

interface PersonCallRowProps {
  name: string;
  phone: string | null;
}

export function PersonCallRow({ name, phone }: PersonCallRowProps): ReactElement {
  const { device } = useServices();
  const dispatch = useAppDispatch();

  function dialNumber(phoneNumber: string): void {
    device
      .openUrl(createCallUrl(phoneNumber))
      .catch(() =>
        dispatch(showToast(`This device can’t call. Dial ${phoneNumber} on a phone.`, 'error')),
      );
  }

  return (
    <ListRow
      title={name}
      subtitle={phone ?? 'No phone number in this plan'}
      trailing={
        phone !== null && (
          <Button
            label="Call"
            accessibilityLabel={`Call ${name}`}
            icon="call"
            variant="tonal"
            isCompact
            onPress={() => dialNumber(phone)}
          />
        )
      }
    />
  );
}
