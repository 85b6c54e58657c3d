import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LinkDurationHours } from '../../../domain/shareLinks/shareLink';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { requestShareLink } from '../../store/thunks/shareLinksThunks';
import { AppText, Button, Card, ErrorNotice, Notice } from '../common';
import { DurationPicker } from './DurationPicker';

const DEFAULT_DURATION_HOURS = 4;

export function NewLinkCard(): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [durationHours, setDurationHours] = useState<LinkDurationHours>(DEFAULT_DURATION_HOURS);
  const creation = useAsyncAction(() => dispatch(requestShareLink(durationHours)));
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          Let someone follow along
        </AppText>
        <AppText variant="detail" color="textSecondary">
          Anyone with the link sees your name, position and track until it ends.
        </AppText>
      </View>
      <DurationPicker value={durationHours} onChange={setDurationHours} />
      {isOffline ? (
        <Notice
          icon="cloud-off"
          title="No signal."
          message="You can create a link when you have one."
        />
      ) : (
        <ErrorNotice message={creation.errorMessage} />
      )}
      <Button
        label="Create link"
        icon="add-link"
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={creation.runAction}
      />
    </Card>
  );
}
