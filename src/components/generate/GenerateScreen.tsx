import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Config } from '@/api/types';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { Screen } from '@/components/ui';
import { useBrandOptions } from '@/hooks/useBrandOptions';
import { useGeneration } from '@/hooks/useGeneration';
import {
  buildGenerateRequest,
  createGenerateSchema,
  getInitialValues,
  type GenerateParams,
} from '@/lib/generateForm';
import { getDraft, saveDraft } from '@/stores/generateDraft';

import { GenerateFields } from './GenerateFields';
import { GenerationStatusScreen } from './GenerationStatusScreen';
import { useKeptHeadline } from './useKeptHeadline';

interface GenerateScreenProps {
  config: Config;
  params: GenerateParams;
}

/** The form, which its request's progress or failure replaces without losing the values. */
export function GenerateScreen({ config, params }: GenerateScreenProps): ReactElement {
  const brandOptions = useBrandOptions();
  const generation = useGeneration((thumbnail) => router.replace(`/result/${thumbnail.id}`));
  const [defaultValues] = useState(() => getInitialValues(getDraft(), params, config));
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues,
    resolver: zodResolver(createGenerateSchema(config.limits)),
  });
  const { keptHeadline, resetHeadline } = useKeptHeadline(params, control);

  // A form that a link filled in leaves the saved draft alone until its text is edited.
  const isPrefilled = params.title !== undefined;
  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const isTextEdited =
          values.title !== defaultValues.title || values.prompt !== defaultValues.prompt;
        if (!isPrefilled || isTextEdited) {
          saveDraft(values);
        }
      },
    });
  }, [defaultValues, isPrefilled, subscribe]);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    generation.start({ ...buildGenerateRequest(values, brandOptions), ...keptHeadline });
  });

  if (generation.body) {
    return (
      <GenerationStatusScreen
        generation={generation}
        request={generation.body}
        onEdit={generation.reset}
      />
    );
  }
  return (
    <Screen
      header="close"
      title="New thumbnail"
      offlineMessage="You're offline. Your draft is saved."
      footer={
        <QuotaButton
          quota="generations"
          label="Generate"
          icon="sparkles"
          loading={brandOptions.isLoading}
          onPress={submitForm}
        />
      }
    >
      <GenerateFields
        control={control}
        config={config}
        brandOptions={brandOptions}
        keptHeadline={keptHeadline}
        onResetHeadline={resetHeadline}
      />
    </Screen>
  );
}
