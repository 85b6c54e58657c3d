import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import { useTheme } from '../../contexts/ThemeContext';
import { useServerNow } from '../../hooks/useServerNow';
import { Card, ListRow } from '../common';
import { getIncomingSosAppearance, getStateChangedAt } from './incomingSosAppearance';
import { useRelativeSosPosition } from './useRelativeSosPosition';

interface IncomingSosCardProps {
  alert: SosAlert;
}

export function IncomingSosCard({ alert }: IncomingSosCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { title, badgeLabel, tone, icon } = getIncomingSosAppearance(alert);
  const age = preventLineBreaks(formatAge(getStateChangedAt(alert), useServerNow()));
  const relativePosition = useRelativeSosPosition(alert);
  const isActive = alert.state === 'active';
  const summary = isActive && relativePosition !== null ? relativePosition : badgeLabel;
  return (
    <Card isList style={isActive && [styles.active, { borderColor: colors.danger }]}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={`${summary} · ${age}`}
        onPress={() => navigation.navigate('IncomingSos', { alertId: alert.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  active: { borderWidth: 2 },
});
