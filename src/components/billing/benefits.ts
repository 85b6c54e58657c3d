import { partition } from 'es-toolkit';

import type { PlusFeature } from '../../../domain/billing/plusFeatures';
import type { IconName } from '../common';

export interface Benefit {
  features: PlusFeature[];
  icon: IconName;
  title: string;
  description: string;
}

const BENEFITS: Benefit[] = [
  {
    features: ['crewSharing', 'crewSize'],
    icon: 'share-location',
    title: 'Live crew sharing',
    description: 'With as many people as you like',
  },
  {
    features: ['privateSos'],
    icon: 'sos',
    title: 'Private SOS',
    description: 'Straight to your trusted contacts',
  },
  {
    features: ['backgroundTracking'],
    icon: 'route',
    title: 'Background tracking',
    description: 'Keeps recording with the screen off',
  },
  {
    features: ['floatPlans'],
    icon: 'schedule',
    title: 'Float plans',
    description: 'Contacts are alerted if you’re overdue',
  },
  {
    features: ['shareLinks'],
    icon: 'link',
    title: 'Trip links',
    description: 'Anyone can follow in a browser',
  },
  {
    features: ['boatPhoto'],
    icon: 'photo-camera',
    title: 'Boat photo',
    description: 'Helps others spot you',
  },
];

/** Returns every benefit. The one that unlocks `feature` is first, so that it needs no scrolling. */
export function listBenefits(feature?: PlusFeature): Benefit[] {
  return feature
    ? partition(BENEFITS, ({ features }) => features.includes(feature)).flat()
    : BENEFITS;
}
