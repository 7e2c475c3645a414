import { type ReactElement, useState } from 'react';
import type { Outlook } from '@/forecast/outlook';
import type { Prediction } from '@/forecast/prediction';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { getTimeZone } from '@/time/time-zones';
import { WakeSheet } from './WakeSheet';
import { WakeStrip } from './WakeStrip';

/** The three-hour strip of a spot. A tap opens the explanation of the nearest wake. */
export function SpotWakeStrip({ spot, outlook }: { spot: Spot; outlook: Outlook }): ReactElement {
  const { haptics } = useServices();
  const [openWakeId, setOpenWakeId] = useState<string | null>(null);
  const openWake = outlook.listedWakes.find(({ id }) => id === openWakeId);
  const timeZone = getTimeZone(spot);

  function showWake({ id }: Prediction): void {
    haptics.playEffect('selection');
    setOpenWakeId(id);
  }

  return (
    <>
      <WakeStrip
        predictions={outlook.dueWakes}
        nowMs={outlook.nowMs}
        timeZone={timeZone}
        onWakePress={showWake}
      />
      {openWake && (
        <WakeSheet
          wake={openWake}
          timeZone={timeZone}
          correction={spot.correction}
          tideHeightM={null}
          onClose={() => setOpenWakeId(null)}
        />
      )}
    </>
  );
}
