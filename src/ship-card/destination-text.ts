import { formatVesselName } from '@/vessels/vessel-labels';

/** The UN/LOCODEs that crews enter for the ports in coverage, and for the usual ones across the Pacific. */
const PORT_NAMES: Record<string, string> = {
  CAPRR: 'Prince Rupert',
  CAVAN: 'Vancouver, BC',
  CAVIC: 'Victoria',
  CNSHA: 'Shanghai',
  JPTYO: 'Tokyo',
  JPYOK: 'Yokohama',
  KRPUS: 'Busan',
  USANC: 'Anchorage',
  USAST: 'Astoria',
  USBPT: 'Beaumont',
  USCRP: 'Corpus Christi',
  USFPO: 'Freeport',
  USGLS: 'Galveston',
  USHNL: 'Honolulu',
  USHOU: 'Houston',
  USLAX: 'Los Angeles',
  USLGB: 'Long Beach',
  USLOG: 'Longview',
  USOAK: 'Oakland',
  USPDX: 'Portland',
  USSAN: 'San Diego',
  USSEA: 'Seattle',
  USSFO: 'San Francisco',
  USTIW: 'Tacoma',
  USTXT: 'Texas City',
};
const SPACED_LOCODE_PATTERN = /^[A-Z]{2} [A-Z\d]{3}$/;

/** Formats what a crew entered: "SEATTLE", "US SEA" and "KRPUS>USSEA" all give "Seattle". Returns null for no text. */
export function formatDestination(text: string): string | null {
  const port = text.split('>').at(-1)?.trim();
  if (!port) return null;
  return (
    PORT_NAMES[port.replace(' ', '')] ?? (SPACED_LOCODE_PATTERN.test(port) ? port : formatVesselName(port))
  );
}
