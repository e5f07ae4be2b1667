import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSaveProfile } from '@/api/brand';
import type { StyleProfile, StyleProfileInput } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Screen, showToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createProfileSchema, type ProfileFormValues } from '@/lib/profileForm';
import { spacing } from '@/theme';

import { ColorField } from './ColorField';
import { DeleteBrandItemButton } from './DeleteBrandItemButton';
import { FontField } from './FontField';
import { NameField } from './NameField';
import { PickerField } from './PickerField';
import { ProfilePreview } from './ProfilePreview';
import { SaveFooter } from './SaveFooter';
import type { BrandLibrary } from './useBrandLibrary';

const NEW_PROFILE: StyleProfileInput = {
  name: '',
  colors: [],
  fonts: [],
  mood: 'energetic',
  composition: 'rule-of-thirds',
};

interface ProfileFormProps {
  library: BrandLibrary;
  /** The profile to edit. Without it the form creates one. */
  profile?: StyleProfile;
}

export function ProfileForm({ library, profile }: ProfileFormProps): ReactElement {
  const { limits, fonts, moods, compositions } = library.config;
  const form = useForm({
    resolver: zodResolver(createProfileSchema(limits)),
    defaultValues: { ...(profile ?? NEW_PROFILE), hexDraft: '' },
  });
  const save = useSaveProfile(profile?.id);
  const { discardDialog, closeScreen } = useDiscardGuard(form.formState.isDirty);

  function saveProfile(input: StyleProfileInput): void {
    save.mutate(input, {
      onSuccess: () => {
        showToast('Profile saved', 'success');
        closeScreen();
      },
    });
  }

  return (
    <Screen
      title={profile ? 'Edit profile' : 'New profile'}
      offlineMessage="You're offline, so the preview can't draw a new headline."
      headerRight={
        profile && <DeleteBrandItemButton kind="profile" item={profile} onDeleted={closeScreen} />
      }
      footer={
        <SaveFooter
          label="Save profile"
          isSaving={save.isPending}
          error={save.error}
          errorMessages={{
            conflict: `You can keep ${limits.profiles} profiles. Delete one first.`,
          }}
          onSave={form.handleSubmit(saveProfile)}
        />
      }
    >
      <FormProvider {...form}>
        <NameField placeholder="Your channel or client" maxLength={limits.nameLength} />
        <LivePreview />
        <ColorField maxCount={limits.profileColors} />
        <FontField fonts={fonts} maxCount={limits.profileFonts} />
        <View style={styles.pickers}>
          <PickerField name="mood" label="Mood" options={moods} />
          <PickerField name="composition" label="Composition" options={compositions} />
        </View>
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}

function LivePreview(): ReactElement {
  const [colors, fonts, mood, composition] = useWatch<
    ProfileFormValues,
    ['colors', 'fonts', 'mood', 'composition']
  >({ name: ['colors', 'fonts', 'mood', 'composition'] });

  return (
    <View accessible role="img" aria-label="A preview of this profile's look">
      <ThumbnailFrame>
        <ProfilePreview profile={{ colors, fonts, mood, composition }} />
      </ThumbnailFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
