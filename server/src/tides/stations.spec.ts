import { stationsById } from '@neaps/tide-database';
import { describe, expect, it } from 'vitest';
import {
  findCurrentStation,
  findDefaultTideStation,
  findTideStationById,
  findTideStations,
  getStationCoordinate,
} from './stations.js';

const WEST_SHORE_OF_WHIDBEY_ISLAND = { lat: 48.19, lon: -122.715 };

function getCoordinateOf(stationId: string) {
  return getStationCoordinate(stationsById.get(stationId)!);
}

describe('findTideStations', () => {
  it('skips a current station at the coordinate itself', () => {
    const kinds = findTideStations(getCoordinateOf('noaa/PUG1741')).map(({ station }) => station.kind);
    expect(new Set(kinds)).toEqual(new Set(['tide']));
  });

  it('skips a station without constituents', () => {
    const [best] = findTideStations(getCoordinateOf('chs-point-atkinson'));
    expect(best!.station.id).toMatch(/^ticon\/point_atkinson/);
  });

  it('lists only NOAA stations in the United States', () => {
    const coordinate = getCoordinateOf('ticon/adams_bayou_at_fm_3247_nr_orange_tx-8030730-usa-usgs');
    const sources = findTideStations(coordinate).map(({ station }) => station.id.split('/')[0]);
    expect(new Set(sources)).toEqual(new Set(['noaa']));
  });

  it('marks the station on the far side of an island', () => {
    const coupeville = findTideStations(WEST_SHORE_OF_WHIDBEY_ISLAND).find(
      ({ station }) => station.name === 'Coupeville',
    );
    expect(coupeville?.isAcrossLand).toBe(true);
  });

  it('finds none in the open ocean', () => {
    expect(findTideStations({ lat: 40, lon: -140 })).toEqual([]);
  });
});

describe('findDefaultTideStation', () => {
  it('prefers a station on the same water to a nearer one across land', () => {
    expect(findDefaultTideStation(WEST_SHORE_OF_WHIDBEY_ISLAND)?.name).toBe('Point Partridge');
  });
});

describe('findTideStationById', () => {
  it.each([
    ['noaa/9447130', 'Seattle'],
    ['9447130', 'Seattle'],
    ['noaa/PUG1741', undefined],
    ['chs-point-atkinson', undefined],
    ['ticon/cobourg_ontario-13590-can-meds', undefined],
    ['constructor', undefined],
  ])('maps %s to %s', (stationId, expectedName) => {
    expect(findTideStationById(stationId)?.name).toBe(expectedName);
  });
});

describe('findCurrentStation', () => {
  it('finds none at First Narrows, whose station has no constituents', () => {
    expect(findCurrentStation(getCoordinateOf('chs-first-narrows'))).toBeNull();
  });

  it('accepts a subordinate station through its reference', () => {
    expect(findCurrentStation(getCoordinateOf('noaa/PCT0236'))?.id).toBe('noaa/PCT0236');
  });
});
