import { CrewJoinedScreen } from '../../screens/crew/CrewJoinedScreen';
import { JoinCrewScreen } from '../../screens/crew/JoinCrewScreen';
import { WhoCanSeeMeScreen } from '../../screens/crew/WhoCanSeeMeScreen';
import { Stack } from '../stack';

export type CrewParamList = {
  JoinCrew: undefined;
  CrewJoined: { memberId: string };
  WhoCanSeeMe: undefined;
};

export const crewScreens = (
  <Stack.Group>
    <Stack.Screen name="JoinCrew" component={JoinCrewScreen} />
    <Stack.Screen name="CrewJoined" component={CrewJoinedScreen} />
    <Stack.Screen name="WhoCanSeeMe" component={WhoCanSeeMeScreen} />
  </Stack.Group>
);
