// A debug build starts here, and reads the stand-in service of `npm run dev`.
import App from '../App';
import {createPhoneServices} from '../src/services/device/phoneServices';
import {registerApp} from '../src/services/device/registerApp';
import {isLocalAddress} from './localAddress';

registerApp(
  App,
  createPhoneServices({
    baseUrl: 'http://localhost:8787',
    allowsPlain: isLocalAddress,
  }),
);
