import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useUpdateElement } from '@/api/brand';
import type { Element } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Screen, showToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createElementSchema, ELEMENT_KINDS, type ElementFormValues } from '@/lib/elementForm';

import { DeleteBrandItemButton } from './DeleteBrandItemButton';
import { ElementDefaultField } from './ElementDefaultField';
import { ElementImage } from './ElementImage';
import { NameField } from './NameField';
import { SaveFooter } from './SaveFooter';
import type { BrandLibrary } from './useBrandLibrary';

interface ElementEditFormProps {
  library: BrandLibrary;
  element: Element;
}

export function ElementEditForm({ library, element }: ElementEditFormProps): ReactElement {
  const { limits } = library.config;
  const form = useForm({
    resolver: zodResolver(createElementSchema(limits)),
    defaultValues: element,
  });
  const update = useUpdateElement(element.id);
  const { discardDialog, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const kind = ELEMENT_KINDS[element.kind];

  function saveElement({ name, defaultOn }: ElementFormValues): void {
    update.mutate(
      { name, defaultOn },
      {
        onSuccess: () => {
          showToast('Element saved', 'success');
          closeScreen();
        },
      },
    );
  }

  return (
    <Screen
      title="Edit element"
      headerRight={<DeleteBrandItemButton kind="element" item={element} onDeleted={closeScreen} />}
      footer={
        <SaveFooter
          label="Save element"
          isSaving={update.isPending}
          error={update.error}
          onSave={form.handleSubmit(saveElement)}
        />
      }
    >
      <ThumbnailFrame caption={kind.name} captionDetail={kind.description}>
        <ElementImage element={element} />
      </ThumbnailFrame>
      <FormProvider {...form}>
        <NameField placeholder="Name this element" maxLength={limits.nameLength} />
        <ElementDefaultField library={library} elementId={element.id} />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
