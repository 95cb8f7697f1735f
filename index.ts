import { registerServiceWorker } from './src/registerServiceWorker';
import { readAppConfig } from './src/services/appConfig';
import { createServices } from './src/services/services';
import { startApp } from './src/start';

startApp(createServices(readAppConfig()));
registerServiceWorker();
