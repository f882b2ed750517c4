import { listPlainFields } from '../core/src/records/fields/listFields';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { fields as labels } from '../mobile/src/i18n/en/fields';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const FIELD_NAMES = listPlainFields('card').map(({ name }) => name);

const getLabel = name => labels.card[`${name}_transport`] ?? labels.card[name];

const createValues = prefix =>
  Object.fromEntries(FIELD_NAMES.map(name => [name, `${prefix} ${name}`]));

test('every plain card field is edited, shown, compared and exported', async ({ openDevice }) => {
  let tripId;
  const { page } = await openDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
    async seedStorage(store) {
      tripId = (await createTripFixture(store)).id;
      return store.runTransaction(transaction => {
        const data = { tripId, type: 'transport', title: 'Train', ...createValues('stored') };
        const card = transaction.createRecord('card', data);
        transaction.createRecord('conflict', {
          ...card,
          data: { ...card.data, ...createValues('other') },
        });
        return `/cards/${card.id}`;
      });
    },
  });
  await pressButton(page, 'Edit');
  for (const name of FIELD_NAMES) {
    await fillField(page, getLabel(name), `edited ${name}`);
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
  for (const name of FIELD_NAMES) {
    await expect(getVisibleText(page, `edited ${name}`)).toBeVisible();
  }

  await pressButton(page, 'Compare versions');
  for (const name of FIELD_NAMES) {
    await expect(page.getByRole('dialog')).toContainText(
      `${getLabel(name)}edited ${name}other ${name}`,
    );
  }

  await page.goto(`/trips/${tripId}/share`);
  await pressButton(page, /^Text/);
  await pressButton(page, 'Copy text');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(FIELD_NAMES.filter(name => !text.includes(`edited ${name}`))).toEqual([]);
});
