/** The page around the preview: the phone frame and its controls. */
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { LoginControls } from './LoginControls';
import type { PreviewHandle } from './previewHandle';
import { PushControls } from './PushControls';
import { submitCredentials } from './submitCredentials';

function PreviewFrame() {
  const [handle, setHandle] = useState<PreviewHandle>();
  // The URL's fragment keeps the selected login across reloads.
  const [email, setEmail] = useState(window.location.hash.slice(1));
  const [launchCount, setLaunchCount] = useState(0);

  function launchPhone(ownerEmail: string): void {
    window.history.replaceState(null, '', `#${ownerEmail}`);
    setEmail(ownerEmail);
    setHandle(undefined);
    setLaunchCount(launchCount + 1);
  }

  function erasePhone({ device: { storage } }: PreviewHandle): void {
    storage.listKeys().forEach(key => storage.removeItem(key));
    launchPhone(email);
  }

  function handlePhoneLoad(phoneWindow: Window): void {
    setHandle(phoneWindow.porchnotePreview);
    if (email) {
      submitCredentials(phoneWindow.document, email);
    }
  }

  return (
    <>
      <iframe
        key={launchCount}
        title="Phone"
        src={`./phone.html?${new URLSearchParams({ storagePrefix: `${email}/` })}`}
        onLoad={event => handlePhoneLoad(event.currentTarget.contentWindow!)}
      />
      <aside>
        <h1>Porchnote preview</h1>
        <LoginControls selectedEmail={email} onSelect={launchPhone} />
        {handle && (
          <DeviceControls
            device={handle.device}
            onErase={() => erasePhone(handle)}
          />
        )}
        {handle && <PushControls push={handle.push} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewFrame />);
