import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { Config } from '@/api/types';
import { PlatformPicker } from '@/components/platform/PlatformPicker';
import { CountedTextField, Notice } from '@/components/ui';
import type { BrandOptionsState } from '@/hooks/useBrandOptions';
import type { GenerateFormValues, KeptHeadline } from '@/lib/generateForm';

import { ElementPicker } from './ElementPicker';
import { KeptHeadlineNotice } from './KeptHeadlineNotice';
import { StyleGrid } from './StyleGrid';

const LONG_TITLE_HINT =
  "That's long for a thumbnail, so we'll shorten it to a few words. You can edit them for free.";

/** Wraps long text so that all of it is visible, while Return still closes the keyboard. */
const WRAPPING_PROPS: TextInputProps = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
};

interface GenerateFieldsProps {
  control: Control<GenerateFormValues>;
  config: Config;
  brandOptions: BrandOptionsState;
  keptHeadline: KeptHeadline;
  onResetHeadline: () => void;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export function GenerateFields(props: GenerateFieldsProps): ReactElement {
  const { control, config, brandOptions, keptHeadline, onResetHeadline } = props;
  const { limits } = config;

  function getTitleHint(characterCount: number): string | undefined {
    const isShortened =
      keptHeadline.headline === undefined && characterCount > limits.unshortenedTitleLength;
    return isShortened ? LONG_TITLE_HINT : undefined;
  }

  return (
    <>
      <CountedTextField
        {...WRAPPING_PROPS}
        control={control}
        name="title"
        label="Video title"
        placeholder="Type or paste your title"
        characterLimit={limits.titleLength}
        hint={getTitleHint}
      />
      <KeptHeadlineNotice keptHeadline={keptHeadline} onDiscard={onResetHeadline} />
      <CountedTextField
        {...WRAPPING_PROPS}
        control={control}
        name="prompt"
        label="What should the picture show?"
        placeholder="A sunny street, a coffee…"
        characterLimit={limits.promptLength}
        optional
      />
      <Controller
        control={control}
        name="platform"
        render={({ field }) => <PlatformPicker value={field.value} onChange={field.onChange} />}
      />
      {brandOptions.hasFailed && (
        <Notice
          tone="warning"
          message="Couldn't load your brand styles and elements, so they won't be used."
          actionLabel="Try again"
          onAction={brandOptions.refetch}
        />
      )}
      {/* Above the long style grid, so that no logo is applied out of sight. */}
      {brandOptions.elements.length > 0 && (
        <Controller
          control={control}
          name="elementIds"
          render={({ field }) => (
            <ElementPicker
              elements={brandOptions.elements}
              maxCount={limits.elementsPerGeneration}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <StyleField {...props} />
    </>
  );
}

function StyleField({ control, config, brandOptions }: GenerateFieldsProps): ReactElement {
  const { field: styleField } = useController({ control, name: 'styleId' });
  const { field: profileField } = useController({ control, name: 'profileId' });
  return (
    <StyleGrid
      presets={config.styles}
      profiles={brandOptions.profiles}
      styleId={styleField.value}
      profileId={profileField.value}
      onSelectProfile={profileField.onChange}
      onSelectStyle={(styleId) => {
        styleField.onChange(styleId);
        profileField.onChange(null);
      }}
    />
  );
}
