import type { AlertSeverity } from './safetyAlert';

const LAND_ONLY_EVENTS =
  /fire|red flag|frost|freeze|winter|snow|blizzard|ice storm|avalanche|dust|air (quality|stagnation)|hydrologic|abduction|blue alert|law enforcement|telephone|administrative/i;
const SEVERE_EVENTS =
  /(special marine|gale|storm|storm surge|hurricane|typhoon|force wind|extreme wind|tornado|tsunami|flash flood|hazardous seas|freezing spray) warning/i;
const WARNING_EVENTS =
  /warning|(small craft|wind|fog|smoke|surf|spray|low water|tsunami) advisory|(thunderstorm|tornado|hurricane|typhoon|tropical storm|tsunami) watch/i;

/**
 * Returns what an NWS event means to a boater, or null for one that concerns only land. The feed's
 * own `severity` misleads: a Small Craft Advisory is `Minor` there. An unlisted event is kept.
 */
export function classifyWeatherEvent(eventName: string): AlertSeverity | null {
  if (LAND_ONLY_EVENTS.test(eventName)) {
    return null;
  }
  if (SEVERE_EVENTS.test(eventName)) {
    return 'severe';
  }
  return WARNING_EVENTS.test(eventName) ? 'warning' : 'info';
}
