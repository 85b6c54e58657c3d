import { format } from 'date-fns';
import type { ReactElement } from 'react';

import type { DeviceFakes } from '../../fakes/createDeviceFakes';
import { useObservableValue } from './useObservableValue';

interface SystemOutputProps {
  fakes: DeviceFakes;
}

/** What the app passed to the operating system: notifications, shared text and opened URLs. */
export function SystemOutput({ fakes }: SystemOutputProps): ReactElement {
  const notifications = useObservableValue(fakes.notifications.entries);
  const shared = useObservableValue(fakes.sharing.lastShared);
  const openedUrl = useObservableValue(fakes.device.lastOpenedUrl);
  const settingsOpenCount = useObservableValue(fakes.permissions.settingsOpenCount);

  return (
    <aside className="controls system-output">
      <h2>Outside the app</h2>
      <p>Notifications, shared text and calls show here.</p>
      {settingsOpenCount > 0 && (
        <p>The app opened the system settings. Change the permission here.</p>
      )}
      {openedUrl && (
        <fieldset>
          <legend>Opened</legend>
          <pre>{openedUrl}</pre>
        </fieldset>
      )}
      {shared && (
        <fieldset>
          <legend>{shared.destination === 'clipboard' ? 'Clipboard' : 'Share sheet'}</legend>
          {shared.fileName ? (
            <a download={shared.fileName} href={`data:,${encodeURIComponent(shared.text)}`}>
              {shared.fileName}
            </a>
          ) : (
            <pre>{shared.text}</pre>
          )}
        </fieldset>
      )}
      {notifications.length > 0 && (
        <fieldset>
          <legend>Notifications</legend>
          {notifications.toReversed().map(notification => (
            <button
              key={notification.id}
              type="button"
              className={`notification ${notification.channel}`}
              onClick={() => fakes.notifications.pressNotification(notification)}
            >
              {notification.triggerAt !== null && (
                <p>Scheduled for {format(notification.triggerAt, 'p')}</p>
              )}
              <strong>{notification.title}</strong>
              <div>{notification.body}</div>
            </button>
          ))}
        </fieldset>
      )}
    </aside>
  );
}
