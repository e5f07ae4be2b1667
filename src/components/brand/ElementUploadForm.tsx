import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { storeListItem } from '@/api/brand';
import { queryKeys } from '@/api/queryKeys';
import type { Element } from '@/api/types';
import { Screen, showToast } from '@/components/ui';
import { UploadProgress } from '@/components/upload/UploadProgress';
import type { PickedImage } from '@/device';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUpload } from '@/hooks/useUpload';
import { createElementSchema, type ElementFormValues } from '@/lib/elementForm';

import { ElementDefaultField } from './ElementDefaultField';
import { ElementImageField } from './ElementImageField';
import { ElementKindField } from './ElementKindField';
import { NameField } from './NameField';
import { SaveFooter } from './SaveFooter';
import type { BrandLibrary } from './useBrandLibrary';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const NEW_ELEMENT: ElementFormValues = { name: '', kind: 'logo', defaultOn: false };

export function ElementUploadForm({ library }: { library: BrandLibrary }): ReactElement {
  const { limits } = library.config;
  const form = useForm({
    resolver: zodResolver(createElementSchema(limits)),
    defaultValues: NEW_ELEMENT,
  });
  const [image, setImage] = useState<PickedImage | null>(null);
  const { upload, progress, isUploading, error, reset } = useUpload<Element>('/elements');
  const { isDirty, isSubmitted } = form.formState;
  const { discardDialog, closeScreen } = useDiscardGuard(isDirty || image !== null);
  const fileRule = `PNG or JPG, up to ${limits.elementBytes / BYTES_PER_MEGABYTE} MB`;

  function changeImage(nextImage: PickedImage): void {
    reset();
    setImage(nextImage);
  }

  async function uploadElement({ name, kind, defaultOn }: ElementFormValues): Promise<void> {
    if (!image) return;
    const fields = { name, kind, defaultOn: String(defaultOn) };
    // The footer shows a failure from the hook's `error`.
    const element = await upload({ file: image, fields }).catch(() => null);
    if (!element) return;
    storeListItem(queryKeys.elements, element);
    showToast('Element added', 'success');
    closeScreen();
  }

  return (
    <Screen
      title="New element"
      footer={
        <>
          {isUploading && <UploadProgress fraction={progress} />}
          <SaveFooter
            label="Add to library"
            isSaving={isUploading}
            error={error}
            errorMessages={{
              payload_too_large: `That image is too large. Choose a ${fileRule}.`,
              unsupported_image: `We can't read that image. Choose a ${fileRule}.`,
              conflict: `You can keep ${limits.elements} elements, ${limits.elementsPerGeneration} of them always on.`,
            }}
            onSave={form.handleSubmit(uploadElement)}
          />
        </>
      }
    >
      <ElementImageField
        image={image}
        fileRule={fileRule}
        error={isSubmitted && !image ? 'Choose an image to upload.' : undefined}
        disabled={isUploading}
        onChange={changeImage}
      />
      <FormProvider {...form}>
        <NameField placeholder="Name this element" maxLength={limits.nameLength} />
        <ElementKindField />
        <ElementDefaultField library={library} />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
