import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import Dustline from '@dustline/mobile/App';
import { AppProvider } from '@dustline/mobile/src/components/AppProvider';
import { createApp } from '@dustline/mobile/src/services/session/app.service';
import { browserPhone } from './browser/browserPhone';
import { exposeControls } from './browser/controls';
import { startGps } from './browser/gps';
import { Workbench } from './browser/panel/Workbench';

const app = createApp(browserPhone);
startGps(app);
exposeControls();

registerRootComponent(function DevApp(): ReactElement {
  return (
    <AppProvider app={app}>
      <Workbench>
        <Dustline app={app} />
      </Workbench>
    </AppProvider>
  );
});
