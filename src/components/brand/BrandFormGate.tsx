import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';

import { BrandLockedState, type BrandPaywallReason } from './BrandLockedState';
import { useBrandLibrary, type BrandLibrary } from './useBrandLibrary';

interface BrandFormGateProps {
  title: string;
  reason: BrandPaywallReason;
  children: (library: BrandLibrary) => ReactElement;
}

/** Renders a form once the library has loaded, or an upgrade prompt on a plan that cannot edit. */
export function BrandFormGate({ title, reason, children }: BrandFormGateProps): ReactElement {
  const { library, pendingQuery } = useBrandLibrary();
  if (library?.canEdit) return children(library);

  return (
    <Screen title={title}>
      {library ? (
        <BrandLockedState reason={reason} />
      ) : (
        <QueryFallback query={pendingQuery} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton aspectRatio={16 / 9} radius={radii.frame} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
