import './preview.css';

import { createRoot } from 'react-dom/client';

import { signInWith } from '../../src/api/authApi';
import { App } from '../../src/App';
import { logWarning } from '../../src/utils/log';
import { getTestEmail, TEST_PASSWORD } from '../seed/accounts';
import { ControlPanel } from './controls/ControlPanel';
import { SystemOutput } from './controls/SystemOutput';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './previewServices';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

declare global {
  interface Window {
    /** The browser tests' access to the controls. */
    simulatedPhone: SimulatedPhone;
  }
}

async function main(): Promise<void> {
  const phone = createSimulatedPhone();
  const services = createPreviewServices(phone.fakes);
  window.simulatedPhone = phone;

  const { loginId } = phone.settings.getValue();
  if (loginId !== null) {
    await signInWith(services.firebase, {
      provider: 'password',
      email: getTestEmail(loginId),
      password: TEST_PASSWORD,
    }).catch(error => logWarning(`Failed to sign in to test account ${loginId}`, error));
    phone.updateSettings({ loginId: null });
  }

  createRoot(document.getElementById('root')!).render(
    <>
      <PhoneFrame>
        <App services={services} />
      </PhoneFrame>
      <div className="panels">
        <ControlPanel phone={phone} />
        <SystemOutput fakes={phone.fakes} />
      </div>
    </>,
  );
}

void main();
