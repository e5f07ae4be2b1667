import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';

import type { Config } from '@/api/types';
import { PlatformPicker } from '@/components/platform/PlatformPicker';
import { Notice, TextField } from '@/components/ui';
import type { BrandOptionsState } from '@/hooks/useBrandOptions';
import type { GenerateFormValues } from '@/lib/generateForm';
import { countCharacters, getLengthError } from '@/lib/text';

import { ElementPicker } from './ElementPicker';
import { StyleGrid } from './StyleGrid';

const LONG_TITLE_HINT =
  "That's long for a thumbnail, so we'll shorten it to a few words. You can edit them for free.";

interface GenerateFieldsProps {
  control: Control<GenerateFormValues>;
  config: Config;
  brandOptions: BrandOptionsState;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export function GenerateFields(props: GenerateFieldsProps): ReactElement {
  const { control, config, brandOptions } = props;
  const { limits } = config;
  return (
    <>
      <WrappingField
        control={control}
        name="title"
        label="Video title"
        placeholder="Type or paste your title"
        maxLength={limits.titleLength}
        getHint={(length) => (length > limits.unshortenedTitleLength ? LONG_TITLE_HINT : undefined)}
      />
      <WrappingField
        control={control}
        name="prompt"
        label="What should the picture show?"
        placeholder="A sunny street, a coffee…"
        maxLength={limits.promptLength}
        emptyCounter="Optional"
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

interface WrappingFieldProps {
  control: Control<GenerateFormValues>;
  name: 'title' | 'prompt';
  label: string;
  placeholder: string;
  maxLength: number;
  /** Replaces the counter while the field is empty. */
  emptyCounter?: string;
  getHint?: (length: number) => string | undefined;
}

/** Wraps long text so that all of it is visible, while Return still closes the keyboard. */
function WrappingField({
  control,
  name,
  maxLength,
  emptyCounter,
  getHint,
  ...props
}: WrappingFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const length = countCharacters(value);
  return (
    <TextField
      {...props}
      ref={ref}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      counter={length === 0 && emptyCounter ? emptyCounter : `${length}/${maxLength}`}
      hint={getHint?.(length)}
      error={fieldState.error?.message ?? getLengthError(value, maxLength)}
      value={value}
      onChangeText={onChange}
    />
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
