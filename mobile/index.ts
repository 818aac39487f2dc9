import { registerRootComponent } from 'expo';
import App from './App';
import { nativePhone } from './src/platform/native/nativePhone';
import { installPhone } from './src/platform/phone';
import './src/tasks/location.task';

installPhone(nativePhone);
registerRootComponent(App);
