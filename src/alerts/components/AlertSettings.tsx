import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { updateRule } from '@/alerts/alert-changes';
import { describeFilters } from '@/alerts/alert-text';
import { useAlertNotice } from '@/alerts/hooks/useAlertNotice';
import { useAlertRule } from '@/alerts/hooks/useAlerts';
import { useAlertSwitch } from '@/alerts/hooks/useAlertSwitch';
import { openCoverageRequest } from '@/feedback/open-coverage-request';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { useChartDatumFilters } from '@/tides/hooks/useChartDatumFilters';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { useUnitFormat } from '@/units/useUnits';
import { AlertLimits } from './AlertLimits';
import { LeadPicker } from './LeadPicker';
import { isCountingFromLeaveTime, LeaveTimeSwitch } from './LeaveTimeSwitch';
import { MutedShipList } from './MutedShipList';
import { NoticeCard } from './NoticeCard';
import { QualityPicker } from './QualityPicker';

export function AlertSettings({ spot }: { spot: Spot }): ReactElement {
  const units = useUnitFormat();
  const filters = useChartDatumFilters(spot);
  const rule = useAlertRule(spot.id);
  const forecastState = usePredictions(spot).state;
  const notice = useAlertNotice(rule, forecastState);
  const setEnabled = useAlertSwitch(spot.id);

  if (forecastState === 'uncovered') {
    return (
      <>
        <ListGroup>
          <SwitchRow
            title="Alerts"
            subtitle="Not available at this spot"
            value={false}
            disabled
            onValueChange={setEnabled}
          />
        </ListGroup>
        <EmptyState
          icon="bellOff"
          color="warning"
          title="No ships are tracked here"
          message="Alerts need a ship feed. Wakefront covers the West Coast from southern California to northern British Columbia, the Columbia River and the Texas coast."
          action={{
            label: 'Ask for coverage',
            onPress: () => openCoverageRequest(spot),
          }}
        />
      </>
    );
  }

  return (
    <>
      <ListGroup>
        <SwitchRow title="Alerts" value={rule.isEnabled} onValueChange={setEnabled} />
      </ListGroup>
      {notice && <NoticeCard {...notice} />}
      <Section title="Minimum quality">
        <QualityPicker
          value={rule.minQuality}
          onChange={(minQuality) => updateRule(spot.id, { minQuality })}
        />
      </Section>
      <Section
        title={isCountingFromLeaveTime(rule, spot) ? 'Tell me before I leave' : 'Tell me before it arrives'}
      >
        <LeadPicker leadMins={rule.leadMins} onChange={(leadMins) => updateRule(spot.id, { leadMins })} />
      </Section>
      <LeaveTimeSwitch rule={rule} spot={spot} />
      <AlertLimits rule={rule} />
      <ListGroup>
        <ListRow
          title="Spot filters"
          subtitle={describeFilters(filters, units)}
          onPress={() => router.push(`/filters/${spot.id}`)}
        />
      </ListGroup>
      <Section
        title="Muted ships"
        footer="Alerts are a heads-up, never a guarantee or a navigation or safety aid."
      >
        <MutedShipList />
      </Section>
    </>
  );
}
