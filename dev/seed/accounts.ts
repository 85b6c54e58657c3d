import type { User } from '../../domain/user/user';
import type { RouteName } from './routes';

export const TEST_PASSWORD = 'sternlight';

export interface SeedBoater extends Pick<User, 'id' | 'displayName' | 'boatName' | 'plan'> {
  routeName: RouteName;
}

export function getTestEmail(userId: string): string {
  return `${userId}@sternlight.test`;
}

export const PLUS_BOATER: SeedBoater = {
  id: 'plus',
  displayName: 'Sam Carter',
  boatName: 'Osprey',
  plan: 'plus',
  routeName: 'alcatraz',
};
export const FREE_BOATER: SeedBoater = {
  id: 'free',
  displayName: 'Dana Wu',
  boatName: 'Sandpiper',
  plan: 'free',
  routeName: 'cityFront',
};
/** Has a login and no profile, so it starts at onboarding. */
export const NEW_ACCOUNT_ID = 'new';

/** The simulator moves these boats. */
export const SIMULATED_BOATERS: SeedBoater[] = [
  {
    id: 'maya',
    displayName: 'Maya Reyes',
    boatName: 'Second Wind',
    plan: 'plus',
    routeName: 'pointBlunt',
  },
  {
    id: 'jonah',
    displayName: 'Jonah Ortiz',
    boatName: 'Petrel',
    plan: 'plus',
    routeName: 'pointKnox',
  },
  {
    id: 'priya',
    displayName: 'Priya Nair',
    boatName: 'Kestrel',
    plan: 'free',
    routeName: 'treasureIsland',
  },
  {
    id: 'ken',
    displayName: 'Ken Tanaka',
    boatName: 'Halcyon',
    plan: 'free',
    routeName: 'southampton',
  },
  {
    id: 'luis',
    displayName: 'Luis Ferreira',
    boatName: null,
    plan: 'free',
    routeName: 'goldenGate',
  },
];
