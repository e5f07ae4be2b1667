import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { Config, Thumbnail } from '@/api/types';
import { useCreateVersion } from '@/api/versions';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Button, FieldError, Screen, showToast, Text, TextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import {
  buildVersionRequest,
  createHeadlineSchema,
  describeVersionError,
  getInitialHeadline,
  isHeadlineChanged,
} from '@/lib/headline';
import { countCharacters } from '@/lib/text';

import { HeadlineRegion } from './HeadlineRegion';
import { PositionPicker } from './PositionPicker';

const FRAME_HEIGHT_FRACTION = 0.3;

interface HeadlineScreenProps {
  thumbnail: Thumbnail;
  config: Config;
}

export function HeadlineScreen({ thumbnail, config }: HeadlineScreenProps): ReactElement {
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const createVersion = useCreateVersion();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getInitialHeadline(thumbnail),
    resolver: zodResolver(createHeadlineSchema(config.limits)),
  });
  const [text, position] = useWatch({ control, name: ['text', 'position'] });
  const isChanged = isHeadlineChanged(thumbnail, { text, position });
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

  const isRemoving = position === 'none';
  return (
    <Screen
      title={thumbnail.headline ? 'Edit headline' : 'Add a headline'}
      footer={
        <>
          {createVersion.error && isOnline ? (
            <FieldError message={describeVersionError(createVersion.error)} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {isOnline ? 'The original stays in your gallery.' : 'Editing needs a connection.'}
            </Text>
          )}
          <Button
            label={isRemoving ? 'Remove headline · Free' : 'Apply headline · Free'}
            disabled={!isOnline || !isChanged}
            loading={createVersion.isPending || createVersion.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <ThumbnailFrame thumbnail={thumbnail} maxHeight={height * FRAME_HEIGHT_FRACTION}>
        {isChanged && <HeadlineRegion position={position} text={text} />}
      </ThumbnailFrame>
      <Controller
        control={control}
        name="position"
        render={({ field }) => <PositionPicker value={field.value} onChange={field.onChange} />}
      />
      {!isRemoving && (
        <Controller
          control={control}
          name="text"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <TextField
              ref={ref}
              multiline
              label="Headline"
              counter={`${countCharacters(value)}/${config.limits.headlineLength}`}
              hint="Three to five words read best in a feed. Press return to start a new line."
              error={fieldState.error?.message}
              value={value}
              onChangeText={onChange}
            />
          )}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
