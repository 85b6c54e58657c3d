import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createMaydayScript } from '../../../domain/sos/mayday';
import { useAppSelector } from '../../store/hooks';
import { selectPeopleAboardCount } from '../../store/slices/floatPlansSlice';
import { selectUser } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { AppText, Card } from '../common';
import { MaydayPosition } from './MaydayPosition';

interface MaydayCardProps {
  note: string | null;
}

/** The words of a distress call. It uses only what the phone holds, so it works offline. */
export function MaydayCard({ note }: MaydayCardProps): ReactElement | null {
  const user = useAppSelector(selectUser);
  const peopleAboardCount = useAppSelector(selectPeopleAboardCount);
  if (user === null) {
    return null;
  }
  const { vesselName, closingLines } = createMaydayScript(user, note, peopleAboardCount);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="textSecondary">
        Mayday call
      </AppText>
      <AppText isBold style={styles.script}>
        Mayday, Mayday, Mayday.
      </AppText>
      <AppText style={styles.script}>
        {'This is '}
        <AppText isBold style={styles.script}>
          {`${vesselName}, ${vesselName}, ${vesselName}.`}
        </AppText>
        {`\nMayday, ${vesselName}. My position is`}
      </AppText>
      <MaydayPosition />
      <AppText style={styles.script}>{closingLines.join('\n')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  script: { fontSize: 16, lineHeight: 24 },
});
