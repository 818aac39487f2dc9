import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import App from '@dustline/mobile/App';
import { installPhone } from '@dustline/mobile/src/platform/phone';
import { browserPhone } from './browser/browserPhone';
import { exposeControls } from './browser/controls';
import { Workbench } from './browser/panel/Workbench';

installPhone(browserPhone);
exposeControls();

registerRootComponent(function DevApp(): ReactElement {
  return (
    <Workbench>
      <App />
    </Workbench>
  );
});
