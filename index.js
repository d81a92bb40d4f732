import 'expo';
import { deviceAdapters } from './src/adapters/deviceAdapters';
import { registerApp } from './src/adapters/registerApp';
import { createServices } from './src/services/createServices';

registerApp(createServices(deviceAdapters));
