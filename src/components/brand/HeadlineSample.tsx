import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getHeadlineSampleSource } from '@/api/images';
import { useIsOnline } from '@/api/network';
import type { StyleProfileInput } from '@/api/types';
import { colors as themeColors } from '@/theme';

export const RETRY_DELAY_MS = 15_000;

/** The server's rendering of a headline in `colors` and `fonts`. It covers a 16:9 parent. */
export function HeadlineSample({
  colors,
  fonts,
}: Pick<StyleProfileInput, 'colors' | 'fonts'>): ReactElement {
  const isOnline = useIsOnline();
  const source = useMemo(() => getHeadlineSampleSource(colors, fonts), [colors, fonts]);
  // Including the connectivity makes a reconnect load the image again.
  const attemptId = `${source.uri}:${isOnline}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();
  const hasFailed = failedAttemptId === attemptId;

  useEffect(() => {
    if (!hasFailed || !isOnline) return undefined;
    const timer = setTimeout(() => setFailedAttemptId(undefined), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  if (hasFailed) {
    return <HeadlinePlaceholder />;
  }
  return (
    <Image
      testID="headline-sample"
      source={source}
      alt=""
      cachePolicy="memory-disk"
      onLoad={() => setFailedAttemptId(undefined)}
      onError={() => setFailedAttemptId(attemptId)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Marks the headline's two lines without guessing at their colors. */
function HeadlinePlaceholder(): ReactElement {
  return (
    <Svg
      testID="headline-placeholder"
      viewBox="0 0 160 90"
      width="100%"
      height="100%"
      fill={themeColors.neutralFill}
      opacity={0.6}
      style={StyleSheet.absoluteFill}
    >
      <Rect x={9} y={29} width={78} height={13} rx={4} />
      <Rect x={9} y={48} width={60} height={13} rx={4} />
    </Svg>
  );
}
