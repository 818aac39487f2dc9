import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import Dustline from './App';
import { nativePhone } from './src/platform/native/nativePhone';
import { createApp } from './src/services/session/app.service';
import { defineLocationTask } from './src/tasks/location.task';

const app = createApp(nativePhone);
defineLocationTask(app);
registerRootComponent(() => createElement(Dustline, { app }));
