import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';

import type { Config, Limits } from '@/api/types';
import { PlatformPicker } from '@/components/platform/PlatformPicker';
import { TextField } from '@/components/ui';
import type { BrandOptions, GenerateFormValues } from '@/lib/generateForm';
import { countCharacters, getLengthError } from '@/lib/text';

import { ElementPicker } from './ElementPicker';
import { StyleGrid } from './StyleGrid';

const LONG_TITLE_HINT =
  "That's long for a thumbnail, so we'll shorten it to a few words. You can edit them for free.";

interface GenerateFieldsProps {
  control: Control<GenerateFormValues>;
  config: Config;
  brandOptions: BrandOptions;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export function GenerateFields(props: GenerateFieldsProps): ReactElement {
  const { control, config, brandOptions } = props;
  return (
    <>
      <TitleField control={control} limits={config.limits} />
      <PromptField control={control} limits={config.limits} />
      <Controller
        control={control}
        name="platform"
        render={({ field }) => <PlatformPicker value={field.value} onChange={field.onChange} />}
      />
      {/* Above the long style grid, so that no logo is applied out of sight. */}
      {brandOptions.elements.length > 0 && (
        <Controller
          control={control}
          name="elementIds"
          render={({ field }) => (
            <ElementPicker
              elements={brandOptions.elements}
              maxCount={config.limits.elementsPerGeneration}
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

interface TextFieldProps {
  control: Control<GenerateFormValues>;
  limits: Limits;
}

function TitleField({ control, limits }: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value, onChange } = field;
  const length = countCharacters(value);
  return (
    <TextField
      ref={ref}
      returnKeyType="done"
      label="Video title"
      placeholder="48 hours in Bali"
      counter={`${length}/${limits.titleLength}`}
      hint={length > limits.unshortenedTitleLength ? LONG_TITLE_HINT : undefined}
      error={fieldState.error?.message ?? getLengthError(value, limits.titleLength)}
      value={value}
      onChangeText={onChange}
    />
  );
}

function PromptField({ control, limits }: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'prompt' });
  const { ref, value, onChange } = field;
  const length = countCharacters(value);
  return (
    <TextField
      ref={ref}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      label="What should the picture show?"
      placeholder="A sunny street, morning coffee…"
      counter={length === 0 ? 'Optional' : `${length}/${limits.promptLength}`}
      error={fieldState.error?.message ?? getLengthError(value, limits.promptLength)}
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
