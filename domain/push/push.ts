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

/** One payload for every device of `userIds`. */
export interface PushRequest {
  userIds: string[];
  payload: PushPayload;
}

/** `users/{userId}/pushDevices/{deviceToken}`. */
export interface PushDevice {
  userId: string;
  platform: 'ios' | 'android';
  deviceToken: string;
  endpointId: string;
}

/** `users/{userId}/pushDevices/{deviceToken}/pushMessages/{eventId}`. */
export interface PushMessage extends PushPayload {
  sentAt: number;
}

/** A device reads at most this many of its newest messages at launch. */
export const MAX_PUSH_BACKLOG = 50;

export function createDeviceToken(userId: string, endpointId: string): string {
  return `${userId}.${endpointId}`;
}

export function getPushDevicePath(deviceToken: string): string {
  const [userId] = deviceToken.split('.');
  return `users/${userId}/pushDevices/${deviceToken}`;
}

/** All messages about one incoming SOS share an id, so that its end replaces the red notice. */
export function getNotificationId({ eventId, target }: PushPayload): string {
  return target.type === 'incomingSos' ? `incomingSos-${target.id}` : eventId;
}

/**
 * `deviceNow` can be wrong, so it never suppresses a message on the `sos` channel. The server
 * deletes those when they expire.
 */
export function shouldShowPush({ channel, expiresAt }: PushPayload, deviceNow: number): boolean {
  return channel === 'sos' || deviceNow < expiresAt;
}
