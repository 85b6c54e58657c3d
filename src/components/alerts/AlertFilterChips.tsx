import type { ReactElement } from 'react';

import type { AlertSource, SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { ChipGroup } from '../common';

export type AlertFilter = 'all' | AlertSource;

const FILTERS: { value: AlertFilter; name: string }[] = [
  { value: 'all', name: 'All' },
  { value: 'weather', name: 'Weather' },
  { value: 'hazard_report', name: 'Hazards' },
];

export function filterAlerts(alerts: SafetyAlert[], filter: AlertFilter): SafetyAlert[] {
  return alerts.filter(({ source }) => filter === 'all' || source === filter);
}

interface AlertFilterChipsProps {
  alerts: SafetyAlert[];
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

export function AlertFilterChips({
  alerts,
  filter,
  onChange,
}: AlertFilterChipsProps): ReactElement {
  const options = FILTERS.map(({ value, name }) => {
    const alertCount = filterAlerts(alerts, value).length;
    // A zero would claim that there is no alert, which is unknown while offline.
    return { value, label: alertCount > 0 ? `${name} ${alertCount}` : name };
  });
  return <ChipGroup label="Filter alerts" options={options} value={filter} onChange={onChange} />;
}
