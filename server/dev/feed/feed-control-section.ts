import { COVERAGE_REGIONS } from '../../src/geography/coverage.js';
import { VESSEL_TYPES } from '../../src/vessels/vessel.js';

function renderNumberField(label: string, name: string, value: number): string {
  return `<label>${label}<input type="number" step="any" name="${name}" value="${value}" required></label>`;
}

export const FEED_CONTROL_SECTION = `
<h2>Vessel feed</h2>
<p>Send a ship past a point. The defaults pass West Point, Seattle, northbound. A negative distance leaves the point to port.</p>
<form action="/feed/ships">
  ${renderNumberField('Latitude', 'lat', 47.662)}
  ${renderNumberField('Longitude', 'lon', -122.437)}
  ${renderNumberField('Distance, m', 'distanceM', 1000)}
  ${renderNumberField('Passes in, min', 'passInMinutes', 10)}
  ${renderNumberField('Course, °', 'cog', 0)}
  ${renderNumberField('Speed, kn', 'sog', 18)}
  ${renderNumberField('Length, m', 'lengthM', 300)}
  <label>Type<select name="type">${VESSEL_TYPES.map((type) => `<option>${type}</option>`).join('')}</select></label>
  <label>Name<input name="name" value="PACIFIC TRIAL"></label>
  <button>Inject ship</button>
</form>
<p>After five minutes of silence the app shows "Ship feed delayed".</p>
<form action="/feed/silence">
  <label>Region<select name="regionId">
    <option value="">All regions</option>
    ${COVERAGE_REGIONS.map(({ id, name }) => `<option value="${id}">${name}</option>`).join('')}
  </select></label>
  <button>Go silent</button>
</form>
<p>Replay a Marine Cadastre CSV (.csv or .csv.gz) or an NMEA log in place of the sample fleet, shifted to now.</p>
<form action="/feed/replay">
  <label>Absolute path<input name="path" size="40" required></label>
  ${renderNumberField('Start at, min', 'skipMinutes', 30)}
  <button>Replay</button>
</form>
<form action="/feed/resume"><button>End silence</button></form>
<form action="/feed/reset"><button>Remove injected ships and end the replay</button></form>`;
