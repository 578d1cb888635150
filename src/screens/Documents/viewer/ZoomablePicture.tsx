import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Image, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import { PAGE_MARGIN, spacing } from '../../../theme';
import { enlarge, follow, type Grip, gripOf, WHOLE } from './zoom';

/** A phone decodes a picture at its view's size, so the view is made larger and shown smaller. */
const OVERSIZE = 2;

/** Pinch and drag, on both platforms: a `ScrollView` zooms only on iOS. */
export function ZoomablePicture({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(WHOLE);
  const centre = useRef({ x: 0, y: 0 });
  const lastGrip = useRef<Grip | null>(null);

  function findCentre({ nativeEvent: touch }: GestureResponderEvent): void {
    centre.current = {
      x: touch.pageX - touch.locationX + frame.width / 2,
      y: touch.pageY - touch.locationY + frame.height / 2,
    };
  }

  function move({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const { x, y } = centre.current;
    const grip = gripOf(touches.map(touch => ({ x: touch.pageX - x, y: touch.pageY - y })));
    const from = lastGrip.current ?? grip;
    lastGrip.current = grip;
    setZoom(before => follow(before, from, grip, frame));
  }

  function changeFingers(): void {
    lastGrip.current = null;
  }

  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale / OVERSIZE },
  ];
  return (
    <>
      <View
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={findCentre}
        onResponderStart={changeFingers}
        onResponderMove={move}
        onResponderEnd={changeFingers}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={{ width: frame.width * OVERSIZE, height: frame.height * OVERSIZE, transform }}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="magnify-plus-outline"
          label={t('documents.viewer.zoomIn')}
          onPress={() => setZoom(enlarge(zoom, 2, frame))}
        />
        <IconButton
          icon="magnify-minus-outline"
          label={t('documents.viewer.zoomOut')}
          disabled={zoom.scale === 1}
          onPress={() => setZoom(enlarge(zoom, 0.5, frame))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  buttons: { position: 'absolute', right: PAGE_MARGIN, bottom: PAGE_MARGIN, gap: spacing.sm },
});
