import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import type { Config, Thumbnail } from '@/api/types';
import { useCreateVersion } from '@/api/versions';
import {
  Button,
  CountedTextField,
  FieldError,
  Screen,
  showToast,
  Text,
  useIsLargeText,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import {
  buildVersionRequest,
  createHeadlineSchema,
  describeVersionError,
  getInitialHeadline,
  isHeadlineChanged,
} from '@/lib/headline';

import { HeadlinePreview } from './HeadlinePreview';
import { PositionPicker } from './PositionPicker';
import { useHeadlinePreview } from './useHeadlinePreview';

const UNDRAWABLE_MESSAGE = "Our fonts can't draw some of these characters. Try other ones.";

interface HeadlineScreenProps {
  thumbnail: Thumbnail;
  config: Config;
}

export function HeadlineScreen({ thumbnail, config }: HeadlineScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const createVersion = useCreateVersion();
  const form = useForm({
    defaultValues: getInitialHeadline(thumbnail),
    resolver: zodResolver(createHeadlineSchema(config.limits)),
  });
  const { control, handleSubmit, formState } = form;
  const preview = useHeadlinePreview(thumbnail.id, form, config.limits.headlineLength);
  // After a failure, the last preview describes other text, so it must not disable Apply.
  const isUndrawable = preview.isHeadlineOmitted && preview.status !== 'failed';
  // `compute` keeps a keystroke from rendering the screen unless its result changes.
  const isChanged = useWatch({
    control,
    compute: (values) => isHeadlineChanged(thumbnail, values),
  });
  const isRemoving = useWatch({ control, name: 'position' }) === 'none';
  const action = isRemoving ? 'Remove' : 'Apply';
  const isAtEditLimit = getErrorCode(createVersion.error) === 'conflict';
  const versionId = createVersion.data?.id;
  const { discardDialog } = useDiscardGuard(Boolean(formState.dirtyFields.text) && !versionId);

  // An effect, so that the discard guard is off by the time the screen is removed.
  useEffect(() => {
    if (versionId) {
      showToast('Saved as a new version', 'success');
      router.dismissTo(`/result/${versionId}`);
    }
  }, [versionId]);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    createVersion.mutate({ thumbnailId: thumbnail.id, ...buildVersionRequest(values) });
  });

  return (
    <Screen
      title={thumbnail.headline ? 'Edit headline' : 'Add a headline'}
      footer={
        <>
          {createVersion.error && isOnline ? (
            <FieldError message={describeVersionError(createVersion.error)} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {getFooterNote(isOnline, preview.status === 'failed')}
            </Text>
          )}
          <Button
            label={isLargeText ? `${action} · Free` : `${action} headline · Free`}
            aria-label={`${action} headline · Free`}
            disabled={!isOnline || !isChanged || isAtEditLimit || isUndrawable}
            loading={createVersion.isPending || createVersion.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <HeadlinePreview thumbnail={thumbnail} preview={preview} />
      <CountedTextField
        control={control}
        name="text"
        label="Headline"
        multiline
        characterLimit={config.limits.headlineLength}
        editable={!isRemoving}
        containerStyle={isRemoving && styles.disabled}
        // Without the hint, a short window shows the preview and the positions together.
        hint={isShortWindow ? undefined : 'Three to five words read best. Return adds a line.'}
        error={isUndrawable ? UNDRAWABLE_MESSAGE : undefined}
      />
      <Controller
        control={control}
        name="position"
        render={({ field }) => <PositionPicker value={field.value} onChange={field.onChange} />}
      />
      {discardDialog}
    </Screen>
  );
}

function getFooterNote(isOnline: boolean, hasPreviewFailed: boolean): string {
  if (!isOnline) return 'Editing needs a connection.';
  if (hasPreviewFailed) return "The preview didn't load. You can still apply.";
  return 'The original stays in your gallery.';
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
