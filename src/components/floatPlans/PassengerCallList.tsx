import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { PersonCallRow } from './PersonCallRow';

interface PassengerCallListProps {
  passengers: FloatPlan['passengers'];
}

export function PassengerCallList({ passengers }: PassengerCallListProps): ReactElement {
  return (
    <View>
      {passengers.map((passenger, index) => (
        <PersonCallRow key={index} {...passenger} />
      ))}
    </View>
  );
}
