import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { useGrade } from '@/api/grades';
import { useThumbnail } from '@/api/thumbnails';
import type { Grade, Thumbnail } from '@/api/types';
import { Button, Notice, QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { createFileName } from '@/lib/fileName';
import { CRITERIA, describeLetter } from '@/lib/scores';
import { radii, spacing } from '@/theme';

import { ScoreCard } from './ScoreCard';
import { SCORE_CARD_PIXEL_WIDTH, useScoreCardShare } from './useScoreCardShare';

const TITLE = 'Share your score';

export function ScoreCardScreen({ id }: { id: string }): ReactElement {
  const gradeQuery = useGrade(id);
  const thumbnailQuery = useThumbnail(gradeQuery.data?.thumbnailId);

  if (gradeQuery.data && thumbnailQuery.data) {
    return <ScoreCardPreview grade={gradeQuery.data} thumbnail={thumbnailQuery.data} />;
  }
  return (
    <Screen header="close" title={TITLE}>
      <QueryFallback
        query={gradeQuery.data ? thumbnailQuery : gradeQuery}
        skeleton={
          <SkeletonGroup label="Loading your score card">
            <Skeleton aspectRatio={3 / 4} radius={radii.card} />
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}

function ScoreCardPreview(props: { grade: Grade; thumbnail: Thumbnail }): ReactElement {
  const { grade, thumbnail } = props;
  const [cardLayout, setCardLayout] = useState<LayoutRectangle>();
  const [areaLayout, setAreaLayout] = useState<LayoutRectangle>();
  const cardRef = useRef<View>(null);
  const { imageStatus, isSharing, attemptIndex, shareCard, onImageDisplay, onImageError } =
    useScoreCardShare(cardRef, `score-${createFileName(thumbnail.title, grade.id, 'png')}`);
  const hasFailed = imageStatus === 'failed';

  return (
    <View style={styles.container}>
      {/* The captured copy lies under the screen at one device pixel per exported pixel. */}
      <View
        key={attemptIndex}
        ref={cardRef}
        testID="captured-score-card"
        collapsable={false}
        aria-hidden
        onLayout={(event) => setCardLayout(event.nativeEvent.layout)}
        style={styles.capture}
      >
        <ScoreCard
          {...props}
          width={SCORE_CARD_PIXEL_WIDTH / PixelRatio.get()}
          onDisplay={onImageDisplay}
          onError={onImageError}
        />
      </View>
      <Screen
        header="close"
        title={TITLE}
        scrollable={false}
        contentStyle={styles.content}
        footer={
          <>
            {hasFailed && (
              <Notice
                tone="error"
                title="Your thumbnail didn't load"
                message="The card needs it. Check your connection, then try again."
              />
            )}
            <Button
              label={hasFailed ? 'Try again' : 'Share'}
              icon={hasFailed ? 'refresh' : 'share-outline'}
              loading={isSharing}
              onPress={shareCard}
            />
          </>
        }
      >
        <View
          accessible
          role="img"
          aria-label={describeCard(grade)}
          onLayout={(event) => setAreaLayout(event.nativeEvent.layout)}
          style={styles.previewArea}
        >
          {cardLayout && areaLayout && (
            <View style={styles.preview}>
              <ScoreCard
                key={attemptIndex}
                {...props}
                width={calculateFittedWidth(cardLayout, areaLayout)}
              />
            </View>
          )}
        </View>
      </Screen>
    </View>
  );
}

/** Returns the largest width at which the whole of `card` fits in `area`. */
function calculateFittedWidth(card: LayoutRectangle, area: LayoutRectangle): number {
  return Math.min(area.width, (area.height * card.width) / card.height);
}

function describeCard(grade: Grade): string {
  const scores = CRITERIA.map(({ key, label }) => `${label} ${grade[key]}`).join(', ');
  return `Score card: grade ${describeLetter(grade.letter)}, ${grade.overall} out of 100. ${scores}`;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  capture: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  previewArea: { flex: 1, alignItems: 'center' },
  preview: { borderRadius: radii.card, overflow: 'hidden' },
});
