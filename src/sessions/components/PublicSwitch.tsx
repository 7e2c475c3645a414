import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toApiError } from '@/api/api-error';
import type { OwnSession } from '@/sessions/session';
import { setSessionPublic } from '@/sessions/session-actions';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { showToast } from '@/ui/Toast';
import type { UnitFormat } from '@/units/measurements';
import { useUnitFormat } from '@/units/useUnits';

/** The server removes at least this radius around each end of a public track. */
const HIDDEN_RADIUS_M = 500;

function describeVisibility({ isHidden, hasPublicTrack }: OwnSession, { formatLength }: UnitFormat): string {
  if (isHidden) return 'Wakefront has removed this session from the Public list.';
  if (!hasPublicTrack)
    return 'This session stayed too close to its start and end to share without giving them away.';
  return `Anyone can see a public session and your handle. The ${formatLength(HIDDEN_RADIUS_M).text} around its start and end stay hidden.`;
}

export function PublicSwitch({ session }: { session: OwnSession }): ReactElement {
  const units = useUnitFormat();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isPublic: boolean) => setSessionPublic(session.id, isPublic),
    onError: (error, isPublic) =>
      showToast(`Still ${isPublic ? 'private' : 'public'}. ${toApiError(error).message}`),
  });
  const canPublish = session.hasPublicTrack && !session.isHidden;
  return (
    <Section footer={describeVisibility(session, units)}>
      <ListGroup>
        <SwitchRow
          title="Public"
          value={isPending ? variables : session.public}
          disabled={isPending || (!canPublish && !session.public)}
          onValueChange={(isPublic) => mutate(isPublic)}
        />
      </ListGroup>
    </Section>
  );
}
