import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { BoatPhoto, BottomSheet, ListRow } from '../common';

interface MemberOptionsSheetProps {
  member: CrewMember;
  /** Each optional row shows only when its handler is set. */
  onShowOnMap?: () => void;
  onChangeDuration?: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberOptionsSheet({
  member,
  onShowOnMap,
  onChangeDuration,
  onRemove,
  onClose,
}: MemberOptionsSheetProps): ReactElement {
  return (
    <BottomSheet title={member.displayName} onClose={onClose}>
      <BoatPhoto url={member.boatPhotoUrl} boatName={member.boatName} />
      <View>
        {member.boatName !== null && (
          <ListRow icon="sailing" tone="neutral" title={member.boatName} subtitle="Boat" />
        )}
        {onShowOnMap && <ListRow icon="map" title="Show on map" onPress={onShowOnMap} />}
        {onChangeDuration && (
          <ListRow icon="schedule" title="Change how long I share" onPress={onChangeDuration} />
        )}
        <ListRow icon="person-remove" tone="danger" title="Remove from crew" onPress={onRemove} />
      </View>
    </BottomSheet>
  );
}
