import App from './App';
import {issuer} from './src/model/issuer';
import {createPhoneServices} from './src/services/device/phoneServices';
import {registerApp} from './src/services/device/registerApp';

registerApp(App, createPhoneServices({baseUrl: issuer.contentUrl}));
