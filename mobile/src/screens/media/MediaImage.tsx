// PENDING(media)
import type { ReactNode } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export interface MediaImageProps {
  mediaId: string;
  style?: StyleProp<ImageStyle>;
}

export function MediaImage(_props: MediaImageProps): ReactNode {
  return null;
}
