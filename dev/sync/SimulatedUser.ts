import type { Card, RecordEnvelope } from '@stopfolio/core/records/recordTypes';
import { addCard, addFile, editCard } from './cardFixtures';
import { listEnvelopes, type TestDevice } from './TestDevice';

export const USER_ACTIONS = [
  'createCard',
  'editCard',
  'attachFile',
  'openEditor',
  'toggleDeleted',
  'fillCoordinates',
  'dismissConflict',
] as const;

export type UserAction = (typeof USER_ACTIONS)[number];

/** What the users did. Every edit gives its card a title that no other edit has. */
export interface EditHistory {
  /** The title of each live version, by version id. */
  titles: Map<string, string>;
  /** Versions that a user saw and then edited, deleted or restored. */
  supersededVersionIds: Set<string>;
  dismissedTitles: Set<unknown>;
}

export class SimulatedUser {
  private openCard: Card | undefined;

  constructor(
    public device: TestDevice,
    private readonly history: EditHistory,
  ) {}

  /** `choice` selects the record. While an editor is open, any action saves it instead. */
  async performAction(action: UserAction, choice: number): Promise<void> {
    const { device, history, openCard } = this;
    const title = `edit ${history.titles.size}`;
    const records = await listEnvelopes(device);
    const selectRecord = (type: string, includesDeleted = false): RecordEnvelope | undefined => {
      const matches = records.filter(row => row.type === type && (includesDeleted || !row.deleted));
      return matches[choice % matches.length];
    };
    const card = selectRecord('card', action === 'toggleDeleted') as Card | undefined;
    const conflict = selectRecord('conflict');

    if (openCard) {
      this.openCard = undefined;
      const saved = await device.store.runTransaction(transaction =>
        transaction.saveRecord('card', { ...openCard.data, title }, openCard),
      );
      this.recordVersion(saved, openCard);
    } else if (action === 'createCard' || !card) {
      this.recordVersion(await addCard(device, { title }));
    } else if (action === 'editCard' || action === 'attachFile') {
      const attachments = action === 'attachFile' ? [await addFile(device)] : card.data.attachments;
      this.recordVersion(await editCard(device, card.id, { title, attachments }), card);
    } else if (action === 'openEditor') {
      this.openCard = card;
    } else if (action === 'toggleDeleted') {
      const saved = await device.store.runTransaction(transaction =>
        transaction.setDeleted(card, !card.deleted),
      );
      this.recordVersion(saved, card);
    } else if (action === 'fillCoordinates') {
      await device.store.runTransaction(transaction =>
        transaction.fillEmptyFields('card', card.id, { lat: choice % 90 }),
      );
    } else if (conflict) {
      await device.store.runTransaction(transaction => transaction.setDeleted(conflict, true));
      history.dismissedTitles.add((conflict.data.data as Card['data']).title);
    }
  }

  private recordVersion(version: RecordEnvelope, base?: Card): void {
    if (!version.deleted) {
      this.history.titles.set(version.versionId, String(version.data.title));
    }
    if (base) {
      this.history.supersededVersionIds.add(base.versionId);
    }
  }
}
