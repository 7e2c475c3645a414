import type { ReactElement } from 'react';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import type { ForecastDay } from '@/planning/week';

export function ScoreBadge({ day, size }: { day: ForecastDay; size?: number }): ReactElement {
  return <QualityBadge quality={day.bestWindow?.score ?? 0} size={size} isDimmed={day.bestWindow === null} />;
}
