import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { toApiError } from '@/api/api-error';
import type { ReportReason, SessionOverview } from '@/sessions/session';
import { reportSession } from '@/sessions/session-actions';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'offensive', label: 'Offensive name or track' },
  { value: 'dangerous', label: 'Dangerous riding' },
  { value: 'privacy', label: 'Gives away a private place' },
  { value: 'fake', label: 'Fake or spam' },
];

interface ReportSheetProps {
  session: SessionOverview;
  onClose: () => void;
}

export function ReportSheet({ session, onClose }: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (selectedReason: ReportReason) => reportSession(session, selectedReason),
    onSuccess(outcome) {
      showToast(outcome === 'sent' ? 'Report sent. Thank you.' : 'Saved. It’s sent once you’re back online.');
      onClose();
    },
  });
  return (
    <Sheet title="Report session" onClose={onClose}>
      <Section footer="The rider won’t know who reported it.">
        <ListGroup>
          {REASONS.map(({ value, label }) => (
            <ListRow
              key={value}
              title={label}
              isSelected={value === reason}
              onPress={() => setReason(value)}
            />
          ))}
        </ListGroup>
      </Section>
      {error && (
        <Text role="alert" color="danger">
          {toApiError(error).message}
        </Text>
      )}
      <Button
        label="Send report"
        disabled={!reason}
        isLoading={isPending}
        onPress={() => reason && mutate(reason)}
      />
    </Sheet>
  );
}
