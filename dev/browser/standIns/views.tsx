import {useEffect, useRef, useState, type ReactNode} from 'react';
import pdfPage from '../../../src/assets/pdf/build/pdf-viewer.html?raw';
import {
  dispatchPdfMessage,
  pdfPageAddress,
} from '../../../src/assets/pdf/protocol';
import {createTileMap} from '../../../src/services/map/tileMap';
import {ignore} from '../../../src/services/tasks';
import type {
  DeviceViews,
  ImageViewProps,
  PdfViewProps,
  VideoViewProps,
} from '../../../src/types/views';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;

const tiles = import.meta.glob<string>('../../../src/assets/tiles/*.png', {
  eager: true,
  query: '?url',
  import: 'default',
});

// On a phone the page is part of the app. Held in memory, it opens offline here too.
const pdfPageUri = URL.createObjectURL(
  new Blob([pdfPage], {type: 'text/html'}),
);

function ImageView({uri, fit, onLoad, onError}: ImageViewProps): ReactNode {
  return (
    <img
      alt=""
      src={uri}
      draggable={false}
      crossOrigin="anonymous"
      referrerPolicy="no-referrer"
      style={{...FILL, objectFit: fit}}
      onLoad={({currentTarget}) =>
        onLoad?.({
          width: currentTarget.naturalWidth,
          height: currentTarget.naturalHeight,
        })
      }
      onError={onError}
    />
  );
}

function VideoView({uri, paused, rate, onError}: VideoViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const element = video.current!;
    element.playbackRate = rate;
    if (paused) {
      element.pause();
    } else {
      element.play().catch(ignore);
    }
  }, [paused, rate]);
  return (
    <video
      ref={video}
      src={uri}
      loop
      muted
      playsInline
      crossOrigin="anonymous"
      style={FILL}
      onError={onError}
    />
  );
}

function PdfView(props: PdfViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [address] = useState(() => pdfPageAddress(pdfPageUri, props));
  useEffect(() => {
    const onMessage = ({source, data}: MessageEvent<string>): unknown =>
      source === frame.current?.contentWindow &&
      dispatchPdfMessage(data, props);
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, [props]);
  return <iframe ref={frame} title={props.title} src={address} style={FILL} />;
}

export const views: DeviceViews = {
  ImageView,
  VideoView,
  PdfView,
  MapView: createTileMap(name => tiles[`../../../src/assets/tiles/${name}`]),
};
