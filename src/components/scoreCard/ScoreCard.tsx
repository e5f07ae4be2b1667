import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getImageSource } from '@/api/images';
import type { Grade, Thumbnail } from '@/api/types';
import { GradeBadge } from '@/components/score';
import { FrameDecoration, ProgressBar } from '@/components/ui';
import { Text, type TextProps } from '@/components/ui/Text';
import { getAspectRatio } from '@/lib/imageSelection';
import { CRITERIA, getScoreColor } from '@/lib/scores';

import { BASE_WIDTH, createStyles } from './scoreCardStyles';

interface ScoreCardProps extends Pick<ImageProps, 'onDisplay' | 'onError'> {
  grade: Grade;
  thumbnail: Thumbnail;
  /** In points. Every dimension is proportional to it, so the card is the same at any width. */
  width: number;
}

export function ScoreCard({
  grade,
  thumbnail,
  width,
  ...imageProps
}: ScoreCardProps): ReactElement {
  // A new source object would reload the image in the middle of a capture.
  const source = useMemo(() => getImageSource(thumbnail.imageKey), [thumbnail.imageKey]);
  const scale = width / BASE_WIDTH;
  const styles = createStyles(scale, getAspectRatio(thumbnail));

  return (
    <View style={styles.card}>
      <View style={styles.picture}>
        <View style={styles.frame}>
          <Image
            {...imageProps}
            source={source}
            testID="score-card-image"
            alt=""
            cachePolicy="memory-disk"
            style={styles.image}
          />
          <FrameDecoration scale={scale} />
        </View>
        <View style={styles.badge}>
          <GradeBadge letter={grade.letter} score={grade.overall} size="large" scale={scale} />
        </View>
      </View>
      <View style={styles.overall}>
        <CardText variant="score" style={styles.overallScore}>
          {grade.overall}
        </CardText>
        <CardText color="inverseTextSecondary" style={styles.text}>
          / 100 · AI estimate
        </CardText>
      </View>
      {CRITERIA.map(({ key, label }) => (
        <View key={key} style={styles.criterion}>
          <CardText style={[styles.text, styles.criterionLabel]}>{label}</CardText>
          <ProgressBar
            value={grade[key] / 100}
            color={getScoreColor(grade[key], true)}
            trackColor="inverseTrack"
            animated={false}
            style={styles.criterionBar}
          />
          <CardText variant="label" align="right" style={[styles.text, styles.criterionScore]}>
            {grade[key]}
          </CardText>
        </View>
      ))}
      <CardText variant="frameCaption" color="highlight" align="center" style={styles.credit}>
        Graded with Thumbstamp
      </CardText>
    </View>
  );
}

/** The card becomes an image, so the system's text size must not change its layout. */
function CardText(props: TextProps): ReactElement {
  return <Text color="textInverse" allowFontScaling={false} {...props} />;
}
