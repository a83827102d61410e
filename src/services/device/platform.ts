import type {Links} from '../../types/device';

export type PhonePlatform = Links['platform'];
