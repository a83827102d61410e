import {createRoot} from 'react-dom/client';
import App from '../../App';
import {browserServices} from './browserServices';
import {loadFonts} from './fonts';
import {Panel} from './Panel';

const configured: {url: string; isStandIn: boolean} = import.meta.env.SERVICE;
// Each test runs a stand-in of its own, and names it in the address.
const url =
  configured.url || (new URLSearchParams(location.search).get('service') ?? '');
const element = (id: string): HTMLElement => document.getElementById(id)!;

element('mark').hidden = !configured.isStandIn;
loadFonts().then(() => {
  createRoot(element('phone')).render(<App services={browserServices(url)} />);
  createRoot(element('panel')).render(
    <Panel standInUrl={configured.isStandIn ? url : undefined} />,
  );
});
