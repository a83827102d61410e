import {useCore} from '../contexts/CoreContext';
import type {Links} from '../types/device';
import {useAttempt} from './useAttempt';

interface ReportingLinks extends Pick<Links, 'platform'> {
  open(url: string): void;
  share(text: string): void;
}

/** The phone's links, with a message when nothing can open one. */
export function useLinks(): ReportingLinks {
  const {links} = useCore().device;
  const attempt = useAttempt('open');
  return {
    platform: links.platform,
    open: url => attempt(links.open(url)),
    share: text => attempt(links.share(text)),
  };
}
