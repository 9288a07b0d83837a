import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/createPhoneServices';

registerApp(createPhoneServices());
