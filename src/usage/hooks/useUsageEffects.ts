import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '@/time/durations';
import { recordUsageEvent, reportUsage } from './useUsage';

const REPORT_INTERVAL_MS = 10 * MINUTE_MS;

export function useUsageEffects(): void {
  useEffect(() => {
    function reportIfOnline(): void {
      if (onlineManager.isOnline()) void reportUsage();
    }
    recordUsageEvent('app_opened');
    reportIfOnline();
    const timer = setInterval(reportIfOnline, REPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
