import type { Guardianship } from '@pipit/domain/types/family';
import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { formatGuardianLabel } from '../../format/family';
import { getInitial } from '../../format/text';
import { useUserId } from '../../hooks/useSession';

interface GuardianRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'accessory' | 'onPress'
> {
  guardian: Guardianship;
}

export function GuardianRow({
  guardian,
  ...rowProps
}: GuardianRowProps): ReactNode {
  return (
    <ListRow
      icon={getInitial(guardian.relationship)}
      tone={guardian.role === 'primary' ? 'primary' : 'info'}
      title={formatGuardianLabel(guardian, useUserId())}
      {...rowProps}
    />
  );
}
