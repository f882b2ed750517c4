import { attachToRecord } from '@stopfolio/core/documents/attachToRecord';
import { saveEmergencyInfo } from '@stopfolio/core/emergency/saveEmergencyInfo';
import { editPackingItem, setItemPacked } from '@stopfolio/core/packing/packingList';
import { emergencyInfoDeclaration } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { acknowledgeReturnedTrip, listReturnedTrips } from '@stopfolio/core/sync/returnedTrips';
import {
  listConflicts,
  listDiscardedConflicts,
  listFieldDifferences,
} from '@stopfolio/core/trash/conflicts';
import { deleteRecord } from '@stopfolio/core/trash/deleteRecord';
import { listTrash } from '@stopfolio/core/trash/listTrash';
import { dismissConflict, restoreConflict } from '@stopfolio/core/trash/resolveConflict';
import { createTripFixture } from '../testing/storeFixtures';
import { createEditFixture } from './apiFixtures';
import { addCard, addFile, editCard } from './cardFixtures';
import { DAY_MS, setUpTestServer } from './startTestServer';
import {
  createSignedInDevices,
  listEnvelopes,
  pushForeignRecords,
  syncDevices,
} from './TestDevice';

const server = setUpTestServer('memory');
let phone;
/** Its clock is ahead, so its edits are the later ones. */
let tablet;
let trip;
let card;
let item;

const readData = async ({ store }, { type, id }) => (await store.getRecord(type, id))?.data;
const listDifferences = async ({ store }, listDetails = listConflicts) =>
  (await listDetails(store)).flatMap(details => listFieldDifferences(details));
const renameTrip = ({ store }, name) =>
  store.runTransaction(transaction => transaction.updateRecord('trip', trip.id, { name }));

describe.each(['phone', 'tablet'])('when the %s reconnects first', firstDeviceName => {
  async function syncBoth() {
    const devices = firstDeviceName === 'phone' ? [phone, tablet] : [tablet, phone];
    await syncDevices(...devices, ...devices);
    expect(await listEnvelopes(tablet)).toEqual(await listEnvelopes(phone));
  }

  beforeEach(async () => {
    [phone, tablet] = await createSignedInDevices(server.origin, 2);
    trip = await createTripFixture(phone.store);
    card = await addCard(phone, { tripId: trip.id, type: 'hotel', confirmation: 'OLD' });
    item = await phone.store.runTransaction(transaction =>
      transaction.createRecord('packingItem', { tripId: trip.id, name: 'Hat' }),
    );
    await syncDevices(phone, tablet);
    phone.clock.timeMs += 60_000;
    tablet.clock.timeMs += 120_000;
  });

  test('edits to different fields and list items all survive, with no conflict', async () => {
    const tickets = [await addFile(phone), await addFile(tablet)];
    await editCard(phone, card.id, { confirmation: 'NEW' });
    await editCard(tablet, card.id, { notes: 'Late arrival' });
    await attachToRecord(phone.store, card, [tickets[0]]);
    await attachToRecord(tablet.store, card, [tickets[1]]);
    await setItemPacked(phone.store, item.id, true);
    await editPackingItem(tablet.store, trip.id, { name: 'Sun hat', category: '' }, item);
    await syncBoth();
    expect(await readData(phone, card)).toMatchObject({
      confirmation: 'NEW',
      notes: 'Late arrival',
      attachments: expect.arrayContaining(tickets),
    });
    expect(await readData(phone, item)).toMatchObject({ name: 'Sun hat', packed: true });
    expect(await phone.store.listRecords('conflict')).toEqual([]);
    expect(await listDiscardedConflicts(phone.store)).toEqual([]);
  });

  test('Emergency Cards that two devices create are combined', async () => {
    const contacts = ['Mum', 'Dad'].map(label => ({ label, phone: '112' }));
    const saveInfo = ({ store }, fields) =>
      saveEmergencyInfo(store, emergencyInfoDeclaration.schema.parse(fields), null);
    const info = await saveInfo(phone, { allergies: 'Nuts', contacts: [contacts[0]] });
    await saveInfo(tablet, { insurer: 'Safe Trip', contacts });
    await syncBoth();
    expect(await readData(phone, info)).toMatchObject({
      allergies: 'Nuts',
      insurer: 'Safe Trip',
      contacts,
    });
    expect(await phone.store.listRecords('conflict')).toEqual([]);
  });

  test('ticking the same item on both is no conflict, also after it is unticked', async () => {
    await setItemPacked(phone.store, item.id, true);
    await setItemPacked(tablet.store, item.id, true);
    await syncBoth();
    await setItemPacked(phone.store, item.id, false);
    expect(await phone.store.listRecords('conflict')).toEqual([]);
    expect(await listDiscardedConflicts(phone.store)).toEqual([]);
  });

  test('the later value of a field wins, and the other is restored by itself, with undo', async () => {
    await editCard(phone, card.id, { confirmation: 'PHONE', notes: 'From the phone', seat: '1A' });
    await editCard(tablet, card.id, { confirmation: 'TABLET', notes: 'From the tablet' });
    const attachments = [await addFile(tablet)];
    await attachToRecord(tablet.store, card, attachments);
    await syncBoth();
    const confirmation = { field: 'confirmation', loserValue: 'PHONE', winnerValue: 'TABLET' };
    const notes = { field: 'notes', loserValue: 'From the phone', winnerValue: 'From the tablet' };
    expect(await listDifferences(phone)).toEqual([confirmation, notes]);

    const [details] = await listConflicts(phone.store);
    const undoRestore = await restoreConflict(phone.store, details, [details.lostValues[0]]);
    await editCard(tablet, card.id, { gate: '4' });
    await syncBoth();
    const keptFields = { notes: 'From the tablet', seat: '1A', gate: '4', attachments };
    expect(await readData(tablet, card)).toMatchObject({ ...keptFields, confirmation: 'PHONE' });
    expect(await listDifferences(tablet)).toEqual([notes]);
    expect(await listDifferences(tablet, listDiscardedConflicts)).toEqual([
      { field: 'confirmation', loserValue: 'TABLET', winnerValue: 'PHONE' },
    ]);

    await undoRestore();
    await syncBoth();
    expect(await readData(tablet, card)).toMatchObject({ ...keptFields, confirmation: 'TABLET' });
    expect(await listDifferences(tablet)).toEqual([confirmation, notes]);
    expect(await listDiscardedConflicts(tablet.store)).toEqual([]);
  });

  test('a dismissed value can be restored for 30 days', async () => {
    await editCard(phone, card.id, { confirmation: 'PHONE' });
    await editCard(tablet, card.id, { confirmation: 'TABLET' });
    await syncBoth();
    await dismissConflict(tablet.store, (await listConflicts(tablet.store))[0]);
    await syncBoth();
    expect(await listConflicts(phone.store)).toEqual([]);
    tablet.clock.timeMs += 31 * DAY_MS;
    expect(await listDiscardedConflicts(tablet.store)).toEqual([]);
    await restoreConflict(phone.store, (await listDiscardedConflicts(phone.store))[0]);
    expect(await readData(phone, card)).toMatchObject({ confirmation: 'PHONE' });
  });

  test('a price stays with its currency', async () => {
    await editCard(phone, card.id, { price: '100', priceCurrency: 'EUR' });
    await syncBoth();
    await editCard(phone, card.id, { price: '16000', priceCurrency: 'JPY' });
    await editCard(tablet, card.id, { price: '110' });
    await syncBoth();
    expect(await readData(phone, card)).toMatchObject({ price: '110', priceCurrency: 'EUR' });
    await restoreConflict(phone.store, (await listConflicts(phone.store))[0]);
    expect(await readData(phone, card)).toMatchObject({ price: '16000', priceCurrency: 'JPY' });
  });

  test('a trip renamed after its deletion returns whole, with a notice', async () => {
    const earlierCard = await addCard(phone, { tripId: trip.id });
    await deleteRecord(phone.store, earlierCard);
    await deleteRecord(phone.store, trip);
    await renameTrip(tablet, 'Renamed');
    await syncBoth();
    for (const device of [phone, tablet]) {
      expect([await readData(device, card), await readData(device, item)]).toEqual([
        card.data,
        item.data,
      ]);
      expect(await listTrash(device.store)).toMatchObject([{ id: earlierCard.id }]);
      expect(await listConflicts(device.store)).toEqual([]);
    }
    // A tablet that synced before the deletion, and again after the restore, never saw either.
    expect(await listReturnedTrips(tablet.store)).toHaveLength(firstDeviceName === 'phone' ? 1 : 0);
    expect(await listReturnedTrips(phone.store)).toMatchObject([{ data: { name: 'Renamed' } }]);
    await acknowledgeReturnedTrip(phone.store, trip.id);
    expect(await listReturnedTrips(phone.store)).toEqual([]);
  });

  test('a card edited after its deletion returns with the edits that preceded the deletion', async () => {
    await editCard(phone, card.id, { confirmation: 'NEW' });
    await deleteRecord(phone.store, card);
    await editCard(tablet, card.id, { notes: 'Late arrival' });
    await syncBoth();
    expect(await readData(tablet, card)).toMatchObject({
      confirmation: 'NEW',
      notes: 'Late arrival',
    });
    expect(await tablet.store.listRecords('conflict')).toEqual([]);
  });

  test('a trip renamed before its deletion stays deleted, and its conflict restores it whole', async () => {
    await renameTrip(phone, 'Renamed');
    await deleteRecord(tablet.store, trip);
    await syncBoth();
    expect(await listTrash(phone.store)).toMatchObject([{ id: trip.id }]);
    await restoreConflict(phone.store, (await listConflicts(phone.store))[0]);
    await syncBoth();
    expect(await readData(tablet, trip)).toMatchObject({ name: 'Renamed' });
    expect(await readData(tablet, card)).toEqual(card.data);
    expect(await listConflicts(tablet.store)).toEqual([]);
    expect(await listReturnedTrips(tablet.store)).toEqual([]);
  });

  test('an edit that lost to a deletion can be restored after the record is purged', async () => {
    await editCard(phone, card.id, { notes: 'Door code 12' });
    await deleteRecord(tablet.store, card);
    await syncBoth();
    server.clock.timeMs += 31 * DAY_MS;
    await syncBoth();
    expect(await listEnvelopes(phone)).not.toContainEqual(expect.objectContaining({ id: card.id }));
    await restoreConflict(phone.store, (await listConflicts(phone.store))[0]);
    await syncBoth();
    expect(await readData(tablet, card)).toEqual({ ...card.data, notes: 'Door code 12' });
    expect(await tablet.store.listRecords('conflict')).toEqual([]);
  });

  test('a losing version of release 1.0.0 is compared field by field', async () => {
    await editCard(tablet, card.id, { notes: 'New release' });
    await syncDevices(tablet);
    await pushForeignRecords(phone, [
      createEditFixture(card, { data: { ...card.data, seat: '9F' } }),
    ]);
    await syncBoth();
    expect(await listDifferences(phone)).toEqual([
      { field: 'notes', loserValue: '', winnerValue: 'New release' },
      { field: 'seat', loserValue: '9F', winnerValue: '' },
    ]);
    const [details] = await listConflicts(phone.store);
    await restoreConflict(phone.store, details, [details.lostValues[1]]);
    expect(await readData(phone, card)).toMatchObject({ notes: 'New release', seat: '9F' });
  });
});
