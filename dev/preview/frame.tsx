/** The page around the preview: the phone frame and its controls. */
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import type { PreviewHandle } from './previewHandle';
import { PushControls } from './PushControls';

function PreviewFrame() {
  const [handle, setHandle] = useState<PreviewHandle>();
  return (
    <>
      <iframe
        title="Phone"
        src="./phone.html"
        onLoad={event =>
          setHandle(event.currentTarget.contentWindow?.porchnotePreview)
        }
      />
      <aside>
        {handle && <DeviceControls device={handle.device} />}
        {handle && <PushControls push={handle.push} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewFrame />);
