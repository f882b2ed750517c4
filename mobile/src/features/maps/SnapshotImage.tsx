import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { MapAttribution } from './MapAttribution';
import type { DisplayedSnapshot } from './useSnapshot';

export function SnapshotImage({
  snapshot,
  resizeMode,
}: {
  snapshot: DisplayedSnapshot;
  resizeMode?: 'contain';
}): ReactNode {
  return (
    <>
      <Image
        testID="map-snapshot"
        source={{ uri: snapshot.uri }}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
      <MapAttribution text={snapshot.attribution} />
    </>
  );
}
