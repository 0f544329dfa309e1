import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, layout } from '../constants/theme';
import { useRepositories } from '../contexts/ServicesContext';
import { useAnimatedTransition } from '../hooks/useAnimatedTransition';
import { Icon } from './Icon';

function FadingImage({ uri }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const opacity = useAnimatedTransition(isLoaded ? 1 : 0);
  return (
    <Animated.Image
      testID="thumbnail"
      source={{ uri }}
      // The JPEG has the video's full resolution; this decodes it at the size of the view.
      resizeMethod="resize"
      fadeDuration={0}
      style={[layout.absoluteFill, { opacity }]}
      onLoad={() => setIsLoaded(true)}
    />
  );
}

function ThumbnailImage({ recording, isVisible }) {
  const { thumbnailRepository } = useRepositories();
  const [uri, setUri] = useState(() => thumbnailRepository.findThumbnail(recording));

  useEffect(() => {
    if (uri || !isVisible) {
      return undefined;
    }
    const abortController = new AbortController();
    thumbnailRepository
      .loadThumbnail(recording, abortController.signal)
      .then((loadedUri) => loadedUri && setUri(loadedUri));
    return () => abortController.abort();
  }, [isVisible, recording, thumbnailRepository, uri]);

  return uri && <FadingImage uri={uri} />;
}

/** Shows a placeholder until the thumbnail exists, and generates it only while `isVisible`. */
export function Thumbnail({ recording, isVisible = true, style }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="film-outline" size={24} color={colors.borderStrong} />
      <ThumbnailImage key={recording.id} recording={recording} isVisible={isVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.center, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
});
