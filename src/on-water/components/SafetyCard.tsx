import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { setOwnBoat, useOwnBoat } from '@/safety/own-boat';
import { SECURITY_DISTANCE_TEXTS } from '@/safety/safety-distances';
import { SafetyRules } from '@/safety/SafetyRules';
import { useServices } from '@/services/services';
import { logFailure } from '@/storage/failure-log';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useUnits } from '@/units/useUnits';
import { AlarmChecks } from './AlarmChecks';
import { SetupLayout } from './SetupLayout';

/** The last step before the ride. Whatever opens another screen or a prompt is offered here, and never later. */
export function SafetyCard({ onAcknowledge }: { onAcknowledge: () => void }): ReactElement {
  const { push } = useServices();
  const account = useAccount();
  const ownBoat = useOwnBoat();
  const securityDistance = SECURITY_DISTANCE_TEXTS[useUnits().height];

  function acknowledgeRules(): void {
    void push
      .checkPermission({ shouldPrompt: true })
      .catch((error) => logFailure('Request notification permission', error))
      .then(onAcknowledge);
  }

  return (
    <SetupLayout title="Before you head out" action={{ label: 'I’ll keep clear', onPress: acknowledgeRules }}>
      <SafetyRules />
      <ListGroup>
        <ListRow
          icon="shield"
          title="Keep outside dashed rings"
          subtitle={`Ferries, cruise ships and tankers can have a legal security zone, commonly ${securityDistance}.`}
        />
        <ListRow
          icon="eye"
          title="Keep your own lookout"
          subtitle="Not every boat or tow is tracked. Warnings go on with the phone locked, but a call can silence them."
        />
      </ListGroup>
      <AlarmChecks />
      {(ownBoat || !account) && (
        <ListGroup>
          {ownBoat && (
            <ListRow
              icon="ship"
              title={`${ownBoat.name} is your boat`}
              subtitle="You get no warnings about it."
              value="Forget"
              trailing={null}
              onPress={() => setOwnBoat(null)}
            />
          )}
          {!account && (
            <ListRow
              icon="record"
              title="Sign in to record"
              subtitle="Warnings and wakes need no account."
              onPress={() => router.push('/sign-in')}
            />
          )}
        </ListGroup>
      )}
    </SetupLayout>
  );
}
