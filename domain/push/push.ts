/** The screen that opens when the user presses a notification. */
export interface NotificationTarget {
  type: 'incomingSos' | 'ownSos' | 'safetyAlert' | 'floatPlan' | 'crew';
  id: string;
}

export interface NotificationContent {
  /** `sos` is the red, time-sensitive notice. */
  channel: 'sos' | 'alerts' | 'updates';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PushPayload extends NotificationContent {
  /** Deterministic for one event, so that a repeated send notifies a device once. */
  eventId: string;
  /** The message is neither retried nor shown from this time on. */
  expiresAt: number;
  /** The user whom the text names, so that account deletion can find the message. */
  subjectUserId: string | null;
}

/** `users/{userId}/pushDevices/{deviceToken}`. */
export interface PushDevice {
  userId: string;
  platform: 'ios' | 'android';
  deviceToken: string;
  endpointId: string;
}
