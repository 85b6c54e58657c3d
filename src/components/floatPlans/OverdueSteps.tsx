import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countPeopleAboard, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatCount } from '../../../domain/format/text';
import { spacing } from '../../theme';
import { AppText, Card, Divider, SectionLabel } from '../common';
import { EmergencyCallButton } from '../sos/EmergencyCallButton';
import { OverdueStep } from './OverdueStep';
import { PassengerCallList } from './PassengerCallList';
import { PersonCallRow } from './PersonCallRow';

interface OverdueStepsProps {
  plan: FloatPlan;
}

/** The calls that a contact makes, in order. */
export function OverdueSteps({ plan }: OverdueStepsProps): ReactElement {
  const hasPassengers = plan.passengers.length > 0;
  const people = formatCount(countPeopleAboard(plan), 'person', 'people');
  return (
    <>
      <SectionLabel>What to do</SectionLabel>
      <Card>
        <OverdueStep stepNumber={1} title="Call the skipper">
          <PersonCallRow name={plan.displayName} phone={plan.skipperPhone} />
          <Divider />
        </OverdueStep>
        {hasPassengers && (
          <OverdueStep stepNumber={2} title="No answer? Call the passengers">
            <PassengerCallList passengers={plan.passengers} />
            <Divider />
          </OverdueStep>
        )}
        <OverdueStep stepNumber={hasPassengers ? 3 : 2} title="Can’t reach anyone? Get help">
          <AppText variant="detail" color="textSecondary" style={styles.script}>
            {`Ask for the coast guard and report an overdue boat with ${people} aboard. Read them the details below.`}
          </AppText>
          <EmergencyCallButton />
        </OverdueStep>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  script: { marginTop: spacing.xs, marginBottom: spacing.md },
});
