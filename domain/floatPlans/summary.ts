import { compact } from 'es-toolkit';

import { formatCoordinates } from '../format/coordinates';
import type { NamedPoint } from '../places/place';
import type { FloatPlanDetails, RescueDetails } from './details';
import {
  countPeopleAboard,
  getDeparture,
  getDestination,
  isClosed,
  type FloatPlan,
} from './floatPlan';
import { getOverdueAt } from './schedule';
import { formatZonedDateTime } from './zonedTime';

const STATE_LINES: Record<FloatPlan['state'], string | null> = {
  draft: 'Draft: Sternlight is not watching this plan.',
  active: null,
  overdue: 'OVERDUE: not marked returned.',
  returned: 'Closed: marked returned.',
  cancelled: 'Closed: canceled.',
};

export function formatRoute({ departLabel, destLabel }: FloatPlanDetails): string {
  return departLabel === destLabel ? `${departLabel} and back` : `${departLabel} to ${destLabel}`;
}

/** Example: `27 ft sailboat, white`. Returns an empty string when nothing was entered. */
export function formatBoatDescription({
  boatLengthFt,
  boatType,
  boatColor,
}: RescueDetails): string {
  const lengthAndType = compact([boatLengthFt && `${boatLengthFt} ft`, boatType]).join(' ');
  return compact([lengthAndType, boatColor]).join(', ');
}

/** Returns null when the name of `point` already is its coordinates. */
export function formatPointCoordinates(point: NamedPoint): string | null {
  const coordinates = formatCoordinates(point);
  return point.name === coordinates ? null : coordinates;
}

function formatLine(label: string, ...values: (string | null)[]): string | null {
  const text = compact(values).join(', ');
  return text === '' ? null : `${label}: ${text}`;
}

/** Returns the plain text for the share sheet. It is complete for a reader without the app. */
export function formatPlanSummary(plan: FloatPlan): string {
  const { displayName, timeZone, lastPosition } = plan;
  const overdueTime = formatZonedDateTime(getOverdueAt(plan), timeZone);
  const paragraphs = [
    [`Float plan for ${displayName}`, STATE_LINES[plan.state]],
    [
      formatLine('From', plan.departLabel, formatPointCoordinates(getDeparture(plan))),
      formatLine('To', plan.destLabel, formatPointCoordinates(getDestination(plan))),
      formatLine('Due back', formatZonedDateTime(plan.expectedReturnAt, timeZone)),
      lastPosition &&
        `Last position: ${formatCoordinates(lastPosition)} at ${formatZonedDateTime(lastPosition.recordedAt, timeZone)}`,
    ],
    [
      formatLine('Boat', plan.boatName, formatBoatDescription(plan)),
      formatLine('Registration', plan.boatRegistration),
      `People aboard: ${countPeopleAboard(plan)}`,
      formatLine('Skipper', displayName, plan.skipperPhone),
      ...plan.passengers.map(({ name, phone }) => formatLine('Passenger', name, phone)),
      formatLine('Notes', plan.notes),
    ],
  ];
  if (!isClosed(plan)) {
    paragraphs.push([
      `If you have not heard from ${displayName} by ${overdueTime}, call the skipper, then the passengers. If nobody answers, call the coast guard or the emergency number and read them this plan.`,
    ]);
  }
  return paragraphs.map(lines => compact(lines).join('\n')).join('\n\n');
}
