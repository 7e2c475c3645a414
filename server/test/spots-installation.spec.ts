import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { SpotsService } from '../src/spots/spots.service.js';
import {
  addSpot,
  createInstallation,
  createSpotInput,
  signIn,
  signUp,
  syncSpots,
} from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

const createSpotInputs = (count: number) => range(count).map(() => createSpotInput());

describe('spots of a signed-out installation', () => {
  async function startWithInstallationSpot() {
    const server = await startTestServer();
    const installation = await createInstallation(server);
    const service = server.app.get(SpotsService);
    const spot = createSpotInput();
    return { server, installation, service, spot, row: await service.saveSpot(installation, spot) };
  }

  it('updates the same row when the spot is saved again', async () => {
    const { installation, service, spot, row } = await startWithInstallationSpot();

    expect(await service.saveSpot(installation, { ...spot, name: 'New' })).toEqual({ ...row, name: 'New' });
  });

  it('moves the row into the account when it is synced', async () => {
    const { server, installation, service, spot, row } = await startWithInstallationSpot();
    const user = await signUp(server, { installation });

    await addSpot(server, user, spot);

    expect(await service.getOwnedSpot(user, spot.id)).toEqual({
      ...row,
      userId: user.userId,
      installationId: null,
    });
  });

  describe('when the account has the spot too', () => {
    async function mergeSpot() {
      const { server, installation, service, spot, row } = await startWithInstallationSpot();
      const otherDevice = await signUp(server);
      await addSpot(server, otherDevice, { ...spot, correction: 2 });
      await addSpot(server, await signIn(server, { handle: otherDevice.handle, installation }), spot);
      return { installationRow: row, mergedRow: await service.getOwnedSpot(otherDevice, spot.id) };
    }

    it("keeps the id of the installation's row", async () => {
      const { installationRow, mergedRow } = await mergeSpot();

      expect(mergedRow.id).toBe(installationRow.id);
    });

    it("keeps the account's values", async () => {
      expect((await mergeSpot()).mergedRow.correction).toBe(2);
    });
  });

  it("gives its row to the account's spot at the same position", async () => {
    const { server, installation, service, spot, row } = await startWithInstallationSpot();
    const otherDevice = await signUp(server);
    const keptSpot = await addSpot(server, otherDevice);
    const user = await signIn(server, { handle: otherDevice.handle, installation });

    await syncSpots(server, user, { spots: [spot], mergeableIds: [spot.id] });

    expect((await service.getOwnedSpot(otherDevice, keptSpot.id)).id).toBe(row.id);
  });

  it('rejects a thirteenth spot', async () => {
    const { installation, service } = await startWithInstallationSpot();
    await Promise.all(createSpotInputs(11).map((spot) => service.saveSpot(installation, spot)));

    await expect(service.saveSpot(installation, createSpotInput())).rejects.toThrow('Limit of 12 spots');
  });

  it('deletes a released spot', async () => {
    const { installation, service, spot } = await startWithInstallationSpot();

    await service.releaseInstallationSpot(installation, spot.id);

    await expect(service.getOwnedSpot(installation, spot.id)).rejects.toThrow('no longer saved');
  });
});
