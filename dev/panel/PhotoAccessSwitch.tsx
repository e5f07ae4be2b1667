import { useState, type ReactElement } from 'react';

import { ListRow, Switch } from '@/components/ui';

import { isPhotoAccessDenied, setPhotoAccessDenied } from '../device/photoAccess';

const LABEL = 'Deny photo access';

/** Simulates a denied photo permission in the browser. A phone has its own setting. */
export function PhotoAccessSwitch(): ReactElement {
  const [isDenied, setIsDenied] = useState(isPhotoAccessDenied);

  function changeAccess(value: boolean): void {
    setPhotoAccessDenied(value);
    setIsDenied(value);
  }

  return (
    <ListRow
      title={LABEL}
      trailing={<Switch label={LABEL} value={isDenied} onValueChange={changeAccess} />}
    />
  );
}
