import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { useServerNow } from '../../hooks/useServerNow';
import { spacing } from '../../theme';
import { AppText, Badge, IconButton } from '../common';
import { getIncomingSosAppearance, getStateChangedAt } from './incomingSosAppearance';

/** A longer title in the large type would push the distance out of view on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface IncomingSosHeaderProps {
  alert: SosAlert;
  onClose: () => void;
}

export function IncomingSosHeader({ alert, onClose }: IncomingSosHeaderProps): ReactElement {
  const now = useServerNow();
  const { title, badgeLabel, tone } = getIncomingSosAppearance(alert);
  const position = getSosPosition(alert);
  const positionAge = position
    ? `position updated ${preventLineBreaks(formatAge(position.recordedAt, now))}`
    : 'no position';
  return (
    <View>
      <View style={styles.statusRow}>
        <Badge label={badgeLabel} tone={tone} />
        <AppText variant="detail" color="textSecondary" style={styles.age}>
          {formatAge(getStateChangedAt(alert), now)}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {upperFirst(compact([alert.boatName, positionAge]).join(' · '))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginRight: -spacing.md,
  },
  age: { flex: 1 },
});
