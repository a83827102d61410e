import type {ComponentType} from 'react';
import type {MapViewport} from '../model/mapViewport';

export interface ImageViewProps {
  uri: string;
  fit: 'cover' | 'contain';
  onLoad?(size: {width: number; height: number}): void;
  onError(): void;
}

/** Silent and looping, with no controls of its own. */
export interface VideoViewProps {
  uri: string;
  paused: boolean;
  /** 1 is normal speed. */
  rate: number;
  onError(): void;
}

export interface PdfViewProps {
  /** From `Files.uriOf`. */
  uri: string;
  title: string;
  /** Counted from 1. */
  startPage: number;
  onPage(page: number, pageCount: number): void;
  onError(): void;
}

/** The base map alone, which takes no touches. The app draws over it. */
export interface MapViewProps {
  viewport: MapViewport;
}

/** Each view fills its parent, which gives it a size and a spoken name. */
export interface DeviceViews {
  ImageView: ComponentType<ImageViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  MapView: ComponentType<MapViewProps>;
}
