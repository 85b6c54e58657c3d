import type { AlertSeverity, SafetyAlert } from '../../../domain/alerts/safetyAlert';
import type { ColorName, Tone } from '../../theme';
import type { IconName } from '../common';

/** Each value names both a tone and the solid colour of the same hue. */
export const SEVERITY_TONES: Record<AlertSeverity, Tone & ColorName> = {
  info: 'primary',
  warning: 'warning',
  severe: 'danger',
};

/** The first pattern that matches the event's name decides. */
const WEATHER_ICONS: [RegExp, IconName][] = [
  [/tornado/i, 'tornado'],
  [/wind|gale|small craft/i, 'air'],
  [/hurricane|typhoon|tropical/i, 'cyclone'],
  [/flood|surge|tsunami|seas|surf|rip current|low water|beach/i, 'waves'],
  [/storm|special marine/i, 'thunderstorm'],
  [/fog|smoke/i, 'foggy'],
  [/spray|cold/i, 'ac-unit'],
];

export function getAlertIcon({ source, title }: SafetyAlert): IconName {
  if (source === 'hazard_report') {
    return 'warning';
  }
  return WEATHER_ICONS.find(([pattern]) => pattern.test(title))?.[1] ?? 'cloud';
}
