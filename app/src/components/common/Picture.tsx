import { Image, type ImageLoadEventData, type ImageProps } from 'expo-image';
import { use, useId, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rendition } from '#contract';
import { PictureWatchContext } from '../../contexts/PictureWatchContext';
import { usePictureSource } from '../../hooks/usePictureSource';
import { Icon } from './Icon';

type Props = Pick<ImageProps, 'contentPosition' | 'blurRadius' | 'onLoad' | 'transition' | 'recyclingKey'> & {
  /** A media url, or the `uri` of a photo on this device. */
  url: string | null | undefined;
  /** Left out, the full picture. */
  size?: Rendition;
  thumbhash?: string | null;
  fit?: 'cover' | 'contain';
  /** Left out, screen readers skip the picture. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

// In a browser expo-image drops the placeholder before its fade has begun, which blinks.
const FADE_MS = Platform.OS === 'web' ? 0 : 150;

/** A private picture: fetched with the member's token, and cached for use offline. */
export function Picture({
  url,
  size,
  thumbhash,
  fit = 'cover',
  label,
  style,
  onLoad,
  transition = FADE_MS,
  ...rest
}: Props) {
  const { source, failed } = usePictureSource(url, size);
  const report = use(PictureWatchContext);
  const id = useId();

  useLayoutEffect(() => {
    if (!report || !url) return;
    report(id, failed ? 'failed' : 'loading');
    return () => report(id, 'gone');
  }, [report, id, url, failed]);

  function handleLoad(event: ImageLoadEventData) {
    report?.(id, 'drawn');
    onLoad?.(event);
  }

  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      accessible={Boolean(label)}
      style={[styles.frame, style]}
    >
      <Image
        source={source}
        placeholder={thumbhash ? { thumbhash } : undefined}
        recyclingKey={url}
        contentFit={fit}
        placeholderContentFit={fit}
        cachePolicy="memory-disk"
        transition={transition}
        loading="eager"
        // With no source, a browser reports the placeholder as loaded.
        onLoad={source && handleLoad}
        onError={() => report?.(id, 'failed')}
        // A browser would start dragging the picture instead of passing the gesture on.
        draggable={false}
        accessibilityLabel=""
        aria-hidden
        style={StyleSheet.absoluteFill}
        {...rest}
      />
      {failed && !thumbhash && <Icon name="image-not-supported" size={20} color="faint" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
