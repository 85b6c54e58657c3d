import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsOnboarded } from '../../store/slices/sessionSlice';
import { selectAlertActiveElsewhere, selectOwnSos } from '../../store/slices/sosSlice';
import { describeAlertActiveElsewhere, describeOwnSos } from './sosBarContent';
import { SosBarPanel } from './SosBarPanel';

const SIGNED_OUT_CONTENT = {
  title: 'Sign in to keep sending your SOS',
  detail: 'Use VHF 16 / call emergency services.',
};

/** The red bar above every screen while the account has an SOS. */
export function SosBar(): ReactElement | null {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const sos = useAppSelector(selectOwnSos);
  const alertElsewhere = useAppSelector(selectAlertActiveElsewhere);

  if (!isOnboarded) {
    // An expired session keeps its SOS, and sends it again after the next sign-in.
    return sos && <SosBarPanel getContent={() => SIGNED_OUT_CONTENT} />;
  }
  if (sos !== null) {
    return (
      <SosBarPanel
        getContent={now => describeOwnSos(sos, now)}
        isInteractive={sos.request.state === 'active'}
      />
    );
  }
  if (alertElsewhere !== null) {
    return (
      <SosBarPanel getContent={() => describeAlertActiveElsewhere(alertElsewhere)} isInteractive />
    );
  }
  return null;
}
