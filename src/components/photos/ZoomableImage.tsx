import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { colours } from '../../theme/tokens';

const MAX_PINCH_SCALE = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** 1 fits the image. A `ScrollView` has pinch to zoom on iOS only, so Android depends on this. */
  scale: number;
}

/** An image that scrolls in both directions, and is centred again when `scale` changes. */
export function ZoomableImage({ uri, label, scale }: ZoomableImageProps) {
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const centreOffset = {
    x: (width * (scale - 1)) / 2,
    y: (height * (scale - 1)) / 2,
  };

  return (
    <ScrollView
      ref={verticalScrollRef}
      maximumZoomScale={MAX_PINCH_SCALE}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      onContentSizeChange={() =>
        verticalScrollRef.current?.scrollTo({
          y: centreOffset.y,
          animated: false,
        })
      }
      style={styles.viewport}
    >
      <ScrollView
        ref={horizontalScrollRef}
        horizontal
        scrollEnabled={scale > 1}
        onContentSizeChange={() =>
          horizontalScrollRef.current?.scrollTo({
            x: centreOffset.x,
            animated: false,
          })
        }
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={{ width: width * scale, height: height * scale }}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: colours.text },
});
