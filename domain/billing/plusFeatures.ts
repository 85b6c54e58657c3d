/** The locked feature that led the user to the Upgrade screen. */
export type PlusFeature =
  | 'crewSize'
  | 'crewSharing'
  | 'privateSos'
  | 'backgroundTracking'
  | 'floatPlans'
  | 'shareLinks'
  | 'boatPhoto';
